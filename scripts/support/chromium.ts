import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by CHROMIUM_PATH or found on PATH. Without one, Playwright uses its own download. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ?? undefined;

export const chromiumOptions = () => ({ executablePath: findChromium(), args: ['--disable-quic'] });
