import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { WelcomeForm } from '@/components/welcome/WelcomeForm';
import { WelcomeFrame } from '@/components/welcome/WelcomeFrame';
import { useSessionStatus } from '@/hooks/useAccount';
import { useGoBack } from '@/hooks/useGo';
import { useServices } from '@/hooks/useServices';

const INVITATION = 'Save, message and list horses.';
const EXPIRED = 'Your sign-in has ended. Sign in again to carry on.';

export function WelcomeScreen() {
  const { session, gate } = useServices();
  const goBack = useGoBack();
  const status = useSessionStatus();
  const finished = useIsFocused() && status === 'signedIn';
  const [opening] = useState(() => {
    const { expiredEmail } = session.store.getState();
    return { email: expiredEmail ?? '', reason: gate.store.getState().reason ?? (expiredEmail ? EXPIRED : INVITATION) };
  });

  const resume = useEffectEvent(() => {
    const action = gate.release();
    goBack();
    action?.();
  });
  useEffect(() => {
    if (finished) resume();
  }, [finished]);

  // Leaving in any other way drops what was waiting.
  useEffect(() => () => void gate.release(), [gate]);

  return <WelcomeFrame>{status !== 'restoring' && <WelcomeForm {...opening} onGuest={goBack} />}</WelcomeFrame>;
}
