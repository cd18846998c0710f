import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { useLaterSheet } from '@/components/useLaterSheet';
import { useRequireAccount } from '@/hooks/useRequireAccount';

export function ReportButton({ listingId }: { listingId: string }) {
  const requireAccount = useRequireAccount();
  const { parts, open, waiting, show, close } = useLaterSheet();
  const [wasOpened, setWasOpened] = useState(false);
  if (open && !wasOpened) setWasOpened(true);
  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        label="Report this listing"
        busy={waiting}
        onPress={() => requireAccount(show, 'Sign in to report a listing.')}
      />
      {parts && wasOpened && <parts.ReportSheet target={{ listingId }} open={open} onClose={close} />}
    </>
  );
}
