import { Command } from 'commander';
import { readSettings } from '../platform/settings';
import { demoSettings, holdsDemo, refuseRealData } from './demoFolder';

export interface Choice {
  demo?: boolean;
}

export const operatorCommand = (name: string) =>
  new Command(name).option('--demo', 'act on the demo’s data folder').showHelpAfterError();

/** The settings of the installation that a command is for. A demo's folder never leads to real services. */
export function settingsFor({ demo }: Choice) {
  const settings = demo ? demoSettings() : readSettings(process.env);
  if (demo) refuseRealData(settings.dataDir);
  return holdsDemo(settings.dataDir) && !settings.databaseUrl ? demoSettings() : settings;
}
