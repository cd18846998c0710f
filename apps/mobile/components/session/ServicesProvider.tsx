import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useServices } from '@/hooks/useServices';

/** Starts the app's services, and gives react-query's hooks their client. */
export function ServicesProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={useServices().queryClient}>{children}</QueryClientProvider>;
}
