import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { Services } from '@/services/createServices';
import { createDeviceStore } from '@/services/storage/storedState';
import { useSessionStatus } from './useAccount';
import { useService, useServices } from './useServices';

const createLaunchRecord = (services: Services) => createDeviceStore(services, 'launch', { welcomed: false });

/** Opens Welcome unasked: on a phone's first launch, and when the server ends a sign-in. */
export function useWelcomePrompts(navigationReady: boolean, openWelcome: () => void) {
  const launches = useService(createLaunchRecord);
  const status = useSessionStatus();
  const expired = useStore(useServices().session.store, (state) => state.expiredEmail !== null);
  const firstLaunch = useStore(launches, (state) => Platform.OS !== 'web' && state.restored && !state.welcomed);
  const open = useEffectEvent(openWelcome);

  useEffect(() => {
    if (navigationReady && expired) open();
  }, [navigationReady, expired]);

  useEffect(() => {
    if (!navigationReady || !firstLaunch || status === 'restoring') return;
    launches.setState({ welcomed: true });
    if (status === 'guest') open();
  }, [navigationReady, firstLaunch, status, launches]);
}
