// Without a service worker a browser cannot even start the app while offline, whatever the app has cached.
import { fileURLToPath } from 'node:url';
import { generateSW } from 'workbox-build';

const dist = fileURLToPath(new URL('../dist/', import.meta.url));

const { warnings } = await generateSW({
  swDest: `${dist}serviceWorker.js`,
  globDirectory: dist,
  globPatterns: ['*.{html,js,woff2}', '_expo/**/*.js', 'assets/assets/*'],
  // Expo puts a hash in these names, so the copies that the page has just fetched will do.
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  // A page comes from the server whenever it can, so that a new release, the share page and the API's docs all show.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: 'index.html' } },
    },
  ],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  mode: 'production',
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
