import { Fragment, type ReactNode } from 'react';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { useAccountId, useSessionStatus } from '@/hooks/useAccount';
import type { IconName } from '@/types/icons';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  children: ReactNode;
}

/** Shows a guest a card that leads to sign-in. The children start afresh for each account. */
export function SignedInOnly({ children, ...card }: Props) {
  const status = useSessionStatus();
  const accountId = useAccountId();
  if (status === 'restoring') return null;
  if (status === 'guest') return <EmptyCard {...card} action={{ label: 'Sign in', to: { screen: 'Welcome' } }} />;
  return <Fragment key={accountId}>{children}</Fragment>;
}
