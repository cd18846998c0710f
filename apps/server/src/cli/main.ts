#!/usr/bin/env node
import { Command } from 'commander';
import { explainFailure } from '../operator/failure';
import { dataCommands } from './data';
import { demoCommand } from './demo';
import { moderationCommands } from './moderation';
import { serveCommand } from './serve';

const GROUPS = {
  'Serving:': [serveCommand, demoCommand],
  'Moderation:': moderationCommands,
  'Data:': dataCommands,
};

const AFTERWORD = `
Run a command as the server's user, with the server's DATA_DIR (data/live), or its
DATABASE_URL, PUBLIC_URL and S3 settings. The server may be running.

Examples:
  horse-marketplace reports
  horse-marketplace suspend jo@example.com
  horse-marketplace backup horses.tar.gz
  DATA_DIR=data/restored horse-marketplace restore horses.tar.gz`;

const program = new Command('horse-marketplace')
  .description('Run and look after a horse marketplace. Settings come from the environment.')
  .addHelpText('after', AFTERWORD);
for (const [heading, commands] of Object.entries(GROUPS)) {
  for (const command of commands) program.addCommand(command.helpGroup(heading));
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(explainFailure(error));
  process.exit(1);
}
