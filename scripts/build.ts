import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { buildServer } from './buildServer';
import { root, step } from './support/run.js';
import { whenChanged } from './support/whenChanged.js';

const SHARED = ['packages', 'package-lock.json'];

async function precompress(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|html|ttf|svg)$/.test(name));
  await Promise.all(
    names.map(async (name) => {
      const path = join(folder, name);
      const content = await readFile(path);
      await writeFile(`${path}.gz`, await promisify(gzip)(content, { level: 9 }));
      await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
    }),
  );
}

await whenChanged({ sources: ['apps/server', ...SHARED], output: 'apps/server/dist' }, async () => {
  await rm(join(root, 'apps/server/dist'), { recursive: true, force: true });
  await buildServer();
});

await whenChanged({ sources: ['apps/mobile', ...SHARED], output: 'apps/mobile/dist' }, async () => {
  step('Building the web app (a minute or two, the first time)', 'npm run --silent build:web -w apps/mobile');
  await precompress(join(root, 'apps/mobile/dist'));
});
