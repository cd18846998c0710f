import { sql } from 'drizzle-orm';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openContext } from '../openContext';
import { packagePath } from '../paths';
import { readSettings } from '../settings';
import { secrets } from '../tables';
import { openDurablePglite } from './durablePglite';
import { EMBEDDED_POSTGRES_VERSION, openEmbedded } from './embedded';

const dataDir = fs.mkdtempSync(join(tmpdir(), 'embedded-'));
const folder = join(dataDir, 'database');
afterAll(() => fs.rmSync(dataDir, { recursive: true }));

describe('while it is open', () => {
  let context;
  const run = async (statement) => (await context.db.execute(sql.raw(statement))).rows;
  beforeAll(async () => {
    fs.mkdirSync(`${folder}.new`);
    fs.writeFileSync(join(`${folder}.new`, 'PG_VERSION'), 'left by a first start that was cut short');
    context = await openContext(readSettings({ DATA_DIR: dataDir }));
    return context.close;
  });

  test('its folder cannot be opened again', async () => {
    await expect(openEmbedded({ folder })).rejects.toThrow('Another process is using the database');
  });

  test('a long query leaves the event loop free', async () => {
    let finished = false;
    const query = run('select count(*) from generate_series(1, 1000000)').finally(() => (finished = true));
    for (let turn = 0; turn < 20; turn++) await nextTurn();
    expect(finished).toBe(false);
    expect(await query).toEqual([{ count: '1000000' }]);
  });

  test('upkeep lets the space of old row versions be used again, and checkpoints', async () => {
    await run(`create table churn as select n, repeat('x', 200) as filler from generate_series(1, 2000) n`);
    const measure = async () =>
      (await run(`select pg_relation_size('churn')::int as bytes, redo_lsn from pg_control_checkpoint()`))[0];
    const before = await measure();
    for (let round = 0; round < 6; round++) {
      await run('update churn set n = n + 1');
      await context.sweeps.run('databaseUpkeep');
    }
    const after = await measure();
    expect(after.bytes).toBeLessThan(before.bytes * 2.5);
    expect(after.redo_lsn).not.toBe(before.redo_lsn);
  });

  test('a prepared statement is kept by the database, and survives a failed query', async () => {
    const prepared = context.db.select({ name: secrets.name }).from(secrets).prepare('names');
    await prepared.execute();
    expect(await run('select name from pg_prepared_statements')).toEqual([{ name: 'names' }]);
    await expect(context.db.execute(sql`select 1 / ${0}`)).rejects.toMatchObject({ cause: { code: '22012' } });
    expect(await prepared.execute()).toEqual([{ name: 'signing' }]);
  });

  test('a failed transaction undoes only its own writes, whatever runs beside it', async () => {
    await run('create table tally (n int primary key)');
    const insert = (target, n) => target.execute(sql`insert into tally values (${n})`);
    const insertAll = (...values) =>
      context.db.transaction(async (tx) => {
        for (const n of values) await insert(tx, n);
      });
    await Promise.allSettled([insertAll(1, 1), insert(context.db, 2), insert(context.db, 2), insertAll(3, 4)]);
    expect((await run('select n from tally order by n')).map(({ n }) => n)).toEqual([2, 3, 4]);
  });

  test('when it cannot write its log it stops, then recovers with all that was acknowledged', async () => {
    await run('create table notes as select 1 as n');
    const [wal, away] = [join(folder, 'pg_wal'), join(folder, 'away')];
    await run('select pg_switch_wal()');
    fs.renameSync(wal, away);
    await expect(run('insert into notes values (2)')).rejects.toMatchObject({ cause: { severity: 'PANIC' } });
    fs.renameSync(away, wal);
    await vi.waitFor(async () => expect(await run('select n from notes')).toEqual([{ n: 1 }]), { timeout: 60_000 });
  });

  test('a value of several megabytes goes in and comes back whole', async () => {
    const value = '🐴é'.repeat(600_000);
    const { rows } = await context.db.execute(sql`select ${value}::text as value`);
    expect(rows[0].value === value).toBe(true);
  });
});

test('a commit is flushed to the disk before it is acknowledged', async () => {
  const database = await openDurablePglite(folder, () => expect.unreachable());
  await database.exec('create table kept (n int)');
  const flush = vi.spyOn(fs, 'fsyncSync');
  await database.exec('insert into kept values (1)');
  const walFolder = join(folder, 'pg_wal');
  const walFiles = fs.readdirSync(walFolder).map((name) => fs.statSync(join(walFolder, name)).ino);
  expect(flush.mock.calls.some(([descriptor]) => walFiles.includes(fs.fstatSync(descriptor).ino))).toBe(true);
  await database.close();
});

test('the engine is pinned, and a folder in another format is refused', async () => {
  const { dependencies } = JSON.parse(fs.readFileSync(packagePath('../../package.json'), 'utf8'));
  expect(dependencies['@electric-sql/pglite']).toMatch(/^\d+\.\d+\.\d+$/);
  expect(fs.readFileSync(join(folder, 'PG_VERSION'), 'utf8').trim()).toBe(EMBEDDED_POSTGRES_VERSION);

  fs.writeFileSync(join(folder, 'PG_VERSION'), '17\n');
  await expect(openEmbedded({ folder })).rejects.toThrow('is in the format of PostgreSQL 17');
});
