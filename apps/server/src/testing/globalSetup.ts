import { buildServer } from '../../../../scripts/buildServer';
import { migratedSnapshot } from './snapshot';

export async function setup() {
  await Promise.all([buildServer(), migratedSnapshot()]);
}
