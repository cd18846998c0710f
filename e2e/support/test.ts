import { test as base, expect } from '@playwright/test';
import { cp, rm } from 'node:fs/promises';
import { apiClient } from '../../scripts/support/apiClient';
import { launchServer } from '../../scripts/support/serverProcess';

/** Chromium logs every refused or failed request, which tests of refusals and of being offline cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  /** More settings for the server: `test.use({ settings: { ... } })`. */
  settings: [{}, { option: true }],

  /** A real, empty installation for this test alone, with `apiClient`'s calls. */
  market: async ({ settings }, use, { testId, repeatEachIndex }) => {
    const dataDir = `${process.env.EMPTY_DATA_DIR}-${testId}-${repeatEachIndex}`;
    await cp(process.env.EMPTY_DATA_DIR, dataDir, { recursive: true });
    const env = { DATA_DIR: dataDir, WEB_DIR: process.env.WEB_DIR, ...settings };
    let server = await launchServer(env);
    const { url } = server;

    await use({
      ...apiClient(url),
      url,
      dataDir,
      output: () => server.output,
      stop: (signal) => server.stop(signal),
      start: async () => {
        server = await launchServer({ ...env, PORT: new URL(url).port });
      },
    });

    await server.stop('SIGKILL');
    await rm(dataDir, { recursive: true, force: true });
  },

  baseURL: ({ market }, use) => use(market.url),

  /** Fails the test if any page that it watches throws, or logs an error or a warning. */
  watchConsole: async ({}, use) => {
    const complaints = [];
    await use((context) => {
      context.on('weberror', (thrown) => complaints.push(thrown.error().stack));
      context.on('console', (message) => {
        const complaint = ['error', 'warning'].includes(message.type()) && !NETWORK_NOISE.test(message.text());
        if (complaint) complaints.push(message.text());
      });
    });
    expect(complaints).toEqual([]);
  },

  context: async ({ context, watchConsole }, use) => {
    watchConsole(context);
    await use(context);
  },

  /** Opens a page that shares no storage with `page`: another person, or another phone. */
  anotherDevice: async ({ browser, baseURL, watchConsole }, use) => {
    const contexts = [];
    await use(async (options = {}) => {
      const context = await browser.newContext({ baseURL, ...options });
      contexts.push(context);
      watchConsole(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
