import { buildWorkers } from '../../../../scripts/buildServer';
import { migratedSnapshot } from './snapshot';

export async function setup() {
  await Promise.all([buildWorkers(), migratedSnapshot()]);
}
