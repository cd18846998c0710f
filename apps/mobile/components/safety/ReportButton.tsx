import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useRequireAccount } from '@/hooks/useRequireAccount';
import { ReportSheet } from './ReportSheet';

export function ReportButton({ listingId }: { listingId: string }) {
  const requireAccount = useRequireAccount();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        label="Report this listing"
        onPress={() => requireAccount(() => setOpen(true), 'Sign in to report a listing.')}
      />
      <ReportSheet target={{ listingId }} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
