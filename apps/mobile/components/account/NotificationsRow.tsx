import type { Account } from '@horse-marketplace/domain/schemas/accounts';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountWrite } from '@/hooks/useAccountWrite';
import { useService, useServices } from '@/hooks/useServices';
import { createPush } from '@/services/push/createPush';
import { showToast } from '@/services/toasts';

export function NotificationsRow({ on }: { on: boolean }) {
  const { api } = useServices();
  const push = useService(createPush);
  const write = useAccountWrite((notificationsOn: boolean) => api.patch<Account>('/me', { notificationsOn }));

  async function change(wanted: boolean) {
    write.mutate(wanted);
    if (wanted && !(await push.ask())) {
      showToast('This device is not allowing notifications. The Inbox still shows what is unread.');
    }
  }

  return (
    <SwitchRow
      icon="notifications-outline"
      label="Notifications"
      detail="For new messages"
      checked={write.isPending ? write.variables : on}
      onChange={change}
    />
  );
}
