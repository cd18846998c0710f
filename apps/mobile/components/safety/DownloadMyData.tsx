import type { DataExport } from '@horse-marketplace/domain/schemas/privacy';
import { useMutation } from '@tanstack/react-query';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/hooks/useServices';
import { messageOf } from '@/services/api/ApiError';
import { saveJson } from '@/services/share/saveJson';
import { showToast } from '@/services/toasts';

/** A busy yard's messages take longer to arrive than an ordinary reply. */
const TIMEOUT_MS = 120_000;

export function DownloadMyData() {
  const { api } = useServices();
  const download = useMutation({
    async mutationFn() {
      const data = await api.get<DataExport>('/me/export', { timeoutMs: TIMEOUT_MS });
      await saveJson('horse-marketplace-data.json', JSON.stringify(data, null, 2));
    },
    onError: (error) => showToast(messageOf(error), { tone: 'error' }),
  });
  return (
    <ListRow
      icon="download-outline"
      label="Download my data"
      detail={download.isPending ? 'Preparing your file…' : 'As a JSON file'}
      trailing={null}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
