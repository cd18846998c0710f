import { zodResolver } from '@hookform/resolvers/zod';
import { reportReason } from '@horse-marketplace/domain/schemas/reports';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useServices } from '@/hooks/useServices';
import { useSubmit } from '@/hooks/useSubmit';
import { showToast } from '@/services/toasts';

const resolver = zodResolver(z.object({ reason: reportReason }));

interface Props {
  target: { listingId: string } | { messageId: string };
  open: boolean;
  onClose: () => void;
}

/** Keeps what was typed while it is closed. */
export function ReportSheet({ target, open, onClose }: Props) {
  const { api } = useServices();
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  const { submit, busy, disabled, problem } = useSubmit(form, async ({ reason }) => {
    await api.post('/reports', { ...target, reason });
    form.reset();
    onClose();
    showToast('Reported. Thank you.');
  });

  return (
    <Sheet
      open={open}
      title={'listingId' in target ? 'Report this listing' : 'Report this message'}
      onClose={onClose}
      footer={<Button label="Send report" busy={busy} disabled={disabled} style={styles.send} onPress={submit} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="What is wrong?"
        hint="The other person is not told who reported it."
        multiline
      />
      {!!problem && <Notice tone="error" message={problem} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ send: { flex: 1 } });
