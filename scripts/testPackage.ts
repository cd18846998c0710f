import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { step } from './support/run.js';

const folder = mkdtempSync(join(tmpdir(), 'horse-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));

step('Packing', `npm pack --loglevel=error --pack-destination "${folder}"`);
const [packed] = readdirSync(folder);
writeFileSync(join(folder, 'package.json'), '{}');
step('Installing it in an empty folder', `cd "${folder}" && npm install --loglevel=error ./${packed}`);

process.env.SERVER_PROGRAM = join(folder, 'node_modules/.bin/horse-marketplace');
step('The demo and the main job, on the installed command', 'playwright test e2e/job.spec.ts e2e/demo.spec.ts');
