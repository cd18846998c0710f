import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useLaterParts } from '@/components/useLaterParts';
import { useRequireAccount } from '@/hooks/useRequireAccount';

export function ReportButton({ listingId }: { listingId: string }) {
  const requireAccount = useRequireAccount();
  // Unset until it is first opened.
  const [open, setOpen] = useState<boolean>();
  const parts = useLaterParts(!!open);
  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        label="Report this listing"
        onPress={() => requireAccount(() => setOpen(true), 'Sign in to report a listing.')}
      />
      {parts && open !== undefined && (
        <parts.ReportSheet target={{ listingId }} open={open} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
