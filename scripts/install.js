// Plain JavaScript, since it runs before anything is installed.
import { step } from './support/run.js';
import { whenChanged } from './support/whenChanged.js';

await whenChanged({ sources: ['package-lock.json'], output: 'node_modules' }, () =>
  // `npm pack` and a git install pass their own modes down to this npm, so those are switched off.
  step(
    'Installing libraries (a minute or two, the first time)',
    'npm install --no-save --include=dev --ignore-scripts --no-dry-run --no-global --loglevel=error',
  ),
);
