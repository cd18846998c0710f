import type { AddressInfo } from 'node:net';
import { addressOf, type Settings } from '../settings';
import { SetupError } from '../setupError';
import type { App } from './createApp';

/** Returns the bound address, whose port is not known before now when `PORT` is 0. */
export async function listen(app: App, settings: Settings): Promise<string> {
  const { host, port } = settings;
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new SetupError(`Port ${port} is in use. Stop what is using it, or set PORT to another.`);
  });
  const address = addressOf(host, (app.server.address() as AddressInfo).port);
  if (!settings.publicUrlGiven) settings.publicUrl = address;
  return address;
}
