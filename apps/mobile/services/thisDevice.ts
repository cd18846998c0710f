import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { serverAddress } from './api/address';
import { systemClock } from './clock';
import type { Device } from './createServices';
import { watchConnection } from './network/watchConnection';
import { tokenVault } from './session/tokenVault';

export const thisDevice: Device = {
  baseUrl: serverAddress,
  fetch: (...request) => fetch(...request),
  openSocket: (url) => new WebSocket(url),
  storage: AsyncStorage,
  vault: tokenVault,
  clock: systemClock,
  watchConnection,
  watchForeground(onChange) {
    const subscription = AppState.addEventListener('change', (state) => onChange(state === 'active'));
    return () => subscription.remove();
  },
};
