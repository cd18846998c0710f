import { zodResolver } from '@hookform/resolvers/zod';
import { reportReason } from '@horse-marketplace/domain/schemas/reports';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useOffline } from '@/hooks/useOffline';
import { useServices } from '@/hooks/useServices';
import { showServerError } from '@/services/api/showServerError';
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
  const offline = useOffline();
  const form = useForm({ resolver, defaultValues: { reason: '' } });
  const { errors, isSubmitting } = form.formState;

  const send = form.handleSubmit(async ({ reason }) => {
    try {
      await api.post('/reports', { ...target, reason });
      form.reset();
      onClose();
      showToast('Reported. Thank you.');
    } catch (error) {
      showServerError(form, error);
    }
  });

  return (
    <Sheet
      open={open}
      title={'listingId' in target ? 'Report this listing' : 'Report this message'}
      onClose={onClose}
      footer={<Button label="Send report" busy={isSubmitting} disabled={offline} style={styles.send} onPress={send} />}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="What is wrong?"
        hint="The other person is not told who reported it."
        multiline
      />
      {errors.root?.message && <Notice tone="error" message={errors.root.message} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ send: { flex: 1 } });
