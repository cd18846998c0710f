import { useState } from 'react';
import { DiscButton } from '@/components/ui/DiscButton';
import { ReportSheet } from './ReportSheet';

export function ReportMessageButton({ messageId }: { messageId: string }) {
  // Undefined until it is first opened, so that a long thread does not carry a form for each message.
  const [open, setOpen] = useState<boolean>();
  return (
    <>
      <DiscButton icon="flag-outline" label="Report this message" variant="quiet" onPress={() => setOpen(true)} />
      {open !== undefined && <ReportSheet target={{ messageId }} open={open} onClose={() => setOpen(false)} />}
    </>
  );
}
