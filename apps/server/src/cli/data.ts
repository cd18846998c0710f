import { Command } from 'commander';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { restoreBackup } from '../operator/backup/restoreBackup';
import { writeBackup, type BackupSource } from '../operator/backup/writeBackup';
import { withContext, withJobs } from '../operator/installation';
import { counted } from '../operator/printable';
import { openFileStore } from '../platform/files/openFileStore';
import { syncPath } from '../platform/files/syncPath';
import { readSettings } from '../platform/settings';
import { SetupError } from '../platform/setupError';
import { claimForDemo, holdsDemo } from './demoFolder';
import { operatorCommand, settingsFor, type Choice } from './operatorSettings';

const amounts = ({ rows, files }: { rows: number; files: number }) =>
  `${counted(rows, 'row')} and ${counted(files, 'file')}`;

/** Written under another name, so that a file with the name asked for is always a whole backup. */
async function backUpToFile(source: BackupSource, path: string) {
  if (existsSync(path)) throw new SetupError(`${path} already exists. Give the name of a new file.`);
  if (!existsSync(dirname(path))) throw new SetupError(`There is no folder ${dirname(path)}.`);
  const unfinished = `${path}.${randomUUID().slice(0, 8)}.unfinished`;
  try {
    const written = await writeBackup(source, (await open(unfinished, 'wx', 0o600)).createWriteStream());
    await syncPath(unfinished, 'file');
    await rename(unfinished, path);
    await syncPath(dirname(path), 'folder');
    return written;
  } finally {
    await rm(unfinished, { force: true });
  }
}

const backup = operatorCommand('backup')
  .description('write every row and file to one archive, while the server runs')
  .argument('<file>', 'a new file, such as horses.tar.gz, or - for the standard output')
  .addHelpText('after', '\nA backup holds messages, password hashes and the signing secret. Keep it private.')
  .action(async (file: string, choice: Choice) => {
    const settings = settingsFor(choice);
    if (file === '-' && process.stdout.isTTY) throw new SetupError('Send the backup to a file or a pipe.');
    const written = await withJobs(settings, async (run) => {
      const source: BackupSource = {
        files: await openFileStore({ ...settings, s3: (await run('fileStore')).s3 }),
        ownedFiles: () => run('ownedFiles'),
        takeSnapshot: () => run('snapshot'),
      };
      return file === '-' ? writeBackup(source, process.stdout) : backUpToFile(source, file);
    });
    console.error(`Backed up ${amounts(written)}`);
    if (written.missing.length === 0) return;
    throw new SetupError(
      `The backup lacks ${counted(written.missing.length, 'file')} that the store should have and does not, such as ` +
        `${written.missing[0]}. Check that DATA_DIR and the S3 settings are the server’s.`,
    );
  });

const restore = operatorCommand('restore')
  .description('load a backup into a new installation, on either database')
  .argument('<file>', 'a backup, or - for the standard input')
  .option('--replace', 'erase what the installation holds now')
  .addHelpText('after', '\nNo server may be using the installation that is restored into. If it fails, no row changes.')
  .action(async (file: string, { replace, ...choice }: Choice & { replace?: boolean }) => {
    const settings = settingsFor(choice);
    if (file !== '-' && !existsSync(file)) throw new SetupError(`There is no file ${file}.`);
    const handle = file === '-' ? undefined : await open(file);
    if (choice.demo) claimForDemo(settings.dataDir);
    const restored = await withContext(settings, (context) =>
      restoreBackup(context, handle?.createReadStream() ?? process.stdin, { replace }),
    ).finally(() => handle?.close());
    console.log(`Restored ${amounts(restored)}, as they were at ${restored.takenAt}`);
  });

const move = new Command('move-to-postgres')
  .description('copy the embedded database in DATA_DIR to the empty one at DATABASE_URL')
  .addHelpText(
    'after',
    '\nWith S3_URL set, files in DATA_DIR are copied there too. A running server goes on answering reads,\n' +
      'but refuses writes from the copy until it is restarted with the new settings.',
  )
  .action(async () => {
    const { databaseUrl, ...settings } = readSettings(process.env);
    if (!databaseUrl) throw new SetupError('Set DATABASE_URL to the PostgreSQL database to move to.');
    if (holdsDemo(settings.dataDir)) throw new SetupError('The demo runs only on the embedded database.');
    const moved = await withJobs({ ...settings, databaseUrl: undefined }, (run) =>
      run('move', { databaseUrl, s3: settings.s3 }),
    );
    console.log(`Copied ${settings.s3 ? amounts(moved) : counted(moved.rows, 'row')}.`);
    console.log(`Now restart the server with DATABASE_URL${settings.s3 ? ' and the S3 settings' : ''} set.`);
  });

export const dataCommands = [backup, restore, move];
