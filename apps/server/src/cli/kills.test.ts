import { expect, test } from 'vitest';
import { killTrial } from '../../../../bench/resilience/trials';
import { hasPostgres } from '../testing/postgres';

test.for(['embedded', 'PostgreSQL'])(
  'kills in the middle of mixed writes lose no acknowledged write and no file (%s)',
  async (engine, { skip }) => {
    skip(engine === 'PostgreSQL' && !hasPostgres);
    const audit = await killTrial(engine, [20, 70]);
    expect(audit).toMatchObject({ lost: [], missing: [], strays: [] });
    expect(audit.acknowledged).toBeGreaterThanOrEqual(90);
    expect(audit.files).toBeGreaterThan(0);
  },
);
