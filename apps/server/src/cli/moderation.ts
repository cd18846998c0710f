import { RESET_LINK_MINUTES } from '@horse-marketplace/domain/schemas/recovery';
import { withJobs } from '../operator/installation';
import { counted, describeReport, printable } from '../operator/printable';
import { operatorCommand, settingsFor, type Choice } from './operatorSettings';

const ACCOUNT = ['<account>', 'an email, an account’s id or a link to a Seller Page'] as const;

const reports = operatorCommand('reports')
  .description('list open reports, oldest first')
  .option('--resolved', 'list resolved reports instead', false)
  .option('--json', 'print them as JSON')
  .action(async ({ resolved, json, ...choice }: Choice & { resolved: boolean; json?: boolean }) => {
    const found = await withJobs(settingsFor(choice), (run) => run('reports', { resolved }));
    const total = counted(found.length, resolved ? 'resolved report' : 'open report');
    console.log(json ? JSON.stringify(found, null, 2) : [...found.map(describeReport), total].join('\n\n'));
  });

const resolve = operatorCommand('resolve')
  .description('close reports, and erase their copies of the reported text')
  .argument('<report...>', 'a report’s id')
  .action((ids: string[], choice: Choice) =>
    withJobs(settingsFor(choice), async (run) => {
      for (const id of ids) {
        await run('resolve', id);
        console.log(`Resolved ${id}`);
      }
    }),
  );

const takeDown = operatorCommand('take-down')
  .description('remove a listing and delete its photos and videos, for good')
  .argument('<listing>', 'a listing’s id, or a link to its profile or share page')
  .action(async (listing: string, choice: Choice) => {
    const { id, name } = await withJobs(settingsFor(choice), (run) => run('takeDown', listing));
    console.log(`Took down ${printable(name ?? 'a draft')} (${id})`);
  });

const suspend = operatorCommand('suspend')
  .description('end an account’s sign-ins, bar new ones and pause its listings')
  .argument(...ACCOUNT)
  .action(async (account: string, choice: Choice) => {
    const { email, paused } = await withJobs(settingsFor(choice), (run) => run('suspend', account));
    console.log(`Suspended ${printable(email)}, and paused ${counted(paused, 'listing')}`);
  });

const unsuspend = operatorCommand('unsuspend')
  .description('let a suspended account sign in again')
  .argument(...ACCOUNT)
  .action(async (account: string, choice: Choice) => {
    const { email } = await withJobs(settingsFor(choice), (run) => run('unsuspend', account));
    console.log(`${printable(email)} can sign in. Their listings stay paused until they resume them`);
  });

const resetLink = operatorCommand('reset-link')
  .description(`print a link that sets a new password, once, within ${RESET_LINK_MINUTES} minutes`)
  .argument(...ACCOUNT)
  .addHelpText('after', '\nWhoever holds the link can take the account, so send it only to the account’s own email.')
  .action(async (account: string, choice: Choice) => {
    console.log(await withJobs(settingsFor(choice), (run) => run('resetLink', account)));
  });

export const moderationCommands = [reports, resolve, takeDown, suspend, unsuspend, resetLink];
