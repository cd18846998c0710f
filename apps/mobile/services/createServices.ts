import type { Account } from '@horse-marketplace/domain/schemas/accounts';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { createApi } from './api/createApi';
import { createTransport } from './api/transport';
import { persistQueries } from './cache/persistQueries';
import { createQueryClient } from './cache/queryClient';
import type { Clock } from './clock';
import { createNetwork } from './network/createNetwork';
import { createOutbox } from './outbox/createOutbox';
import { createGate } from './session/createGate';
import { createSession } from './session/createSession';
import type { TokenVault } from './session/tokens';
import type { KeyValueStorage } from './storage/storage';

/** All that the services need from the world outside them. */
export interface Device {
  baseUrl: string;
  fetch: typeof fetch;
  openSocket(url: string): WebSocket;
  storage: KeyValueStorage;
  vault: TokenVault;
  clock: Clock;
  watchConnection(baseUrl: string, onChange: () => void): () => void;
  watchForeground(onChange: (inForeground: boolean) => void): () => void;
}

function createSharedServices(device: Device) {
  const { baseUrl, storage, vault, clock, openSocket } = device;
  const network = createNetwork(createTransport(baseUrl, device.fetch, clock), clock);
  const session = createSession(network, storage, vault);
  const api = createApi(network.transport, session);
  const queryClient = createQueryClient(network);
  const cache = persistQueries(queryClient, session, storage, clock);
  const outbox = createOutbox(session, network, storage, clock);
  return { baseUrl, storage, clock, openSocket, network, session, api, queryClient, cache, outbox, gate: createGate() };
}

export interface Services extends ReturnType<typeof createSharedServices> {
  /** A feature's own service: made by its factory on first use, and then the same for the whole run. */
  get<Service>(factory: (services: Services) => Service): Service;
  /** Adds to what `stop` does. For a feature that holds a socket or listens to the device. */
  onStop(task: () => void): void;
  stop(): void;
}

/** One run of the app. */
export function createServices(device: Device): Services {
  const shared = createSharedServices(device);
  const { network, session, api, cache } = shared;
  const features = new Map<unknown, unknown>();

  /** The stored record serves until this arrives, and if it never does. */
  function updateAccount() {
    if (session.accountId()) api.get<Account>('/me').then(session.setAccount, () => {});
  }
  void session.restored.then(updateAccount);

  // react-query would otherwise take the browser's word for being online.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);

  const stopTasks = [
    network.store.subscribe(({ offline }) => onlineManager.setOnline(!offline)),
    device.vault.watch(session.restore),
    device.watchConnection(device.baseUrl, network.check),
    device.watchForeground((inForeground) => {
      focusManager.setFocused(inForeground);
      if (inForeground) updateAccount();
      else void cache.flush();
    }),
  ];

  const services: Services = {
    ...shared,
    get<Service>(factory: (services: Services) => Service) {
      if (!features.has(factory)) features.set(factory, factory(services));
      return features.get(factory) as Service;
    },
    onStop: (task) => void stopTasks.push(task),
    stop: () => stopTasks.splice(0).forEach((task) => task()),
  };
  return services;
}
