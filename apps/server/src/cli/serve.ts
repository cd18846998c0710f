import { Command } from 'commander';
import { openContext } from '../platform/openContext';
import { readSettings } from '../platform/settings';
import { SetupError } from '../platform/setupError';
import { holdsDemo } from './demoFolder';
import { runServer } from './runServer';

export const serveCommand = new Command('serve').description('serve the app and its API').action(async () => {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && holdsDemo(settings.dataDir)) {
    throw new SetupError(`${settings.dataDir} holds the demo. Set DATA_DIR to another folder for real use.`);
  }
  await runServer(await openContext(settings));
});
