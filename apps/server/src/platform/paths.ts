import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

/** Found through the package's own import map, which resolves alike from the source and from the bundle. */
const packageDir = dirname(createRequire(import.meta.url).resolve('#package'));

export const packagePath = (...parts: string[]) => join(packageDir, ...parts);

/** The built form of `name.worker.ts`. */
export const workerPath = (name: string) => packagePath('dist', `${name}.worker.js`);
