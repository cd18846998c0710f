#!/usr/bin/env node
import { Command } from 'commander';
import { describeError } from '../platform/log';
import { SetupError } from '../platform/setupError';
import { demoCommand } from './demo';
import { serveCommand } from './serve';

const program = new Command('horse-marketplace')
  .description('Run and look after a horse marketplace. Settings come from the environment.')
  .addCommand(serveCommand)
  .addCommand(demoCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : describeError(error));
  process.exit(1);
}
