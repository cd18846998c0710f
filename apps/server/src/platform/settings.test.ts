import { expect, test } from 'vitest';
import { readSettings } from './settings';

const PUBLIC_URL = 'https://horses.example.com';

test('with nothing set, or only blanks, it serves on loopback with an embedded database', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    publicUrl: 'http://127.0.0.1:4000',
    databaseUrl: undefined,
    trustProxy: undefined,
    storageQuotaBytes: 20 * 1024 ** 3,
  });
});

test('addresses and lists are tidied', () => {
  expect(
    readSettings({ PUBLIC_URL: 'https://Horses.example.com/', TRUST_PROXY: '10.0.0.0/8, loopback' }),
  ).toMatchObject({
    publicUrl: PUBLIC_URL,
    trustProxy: ['10.0.0.0/8', 'loopback'],
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT: must be a number'],
  [{ RATE_LIMIT_FACTOR: '0' }, 'RATE_LIMIT_FACTOR: must be above 0'],
  [{ PUBLIC_URL: 'horses.example.com' }, 'PUBLIC_URL: must be an address'],
  [{ PUBLIC_URL: `${PUBLIC_URL}/app` }, 'PUBLIC_URL: must have no path'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must be an address'],
  [{ HOST: '0.0.0.0' }, 'PUBLIC_URL: must be set with a HOST other than loopback'],
  [{ TRUST_PROXY: 'loopback' }, 'PUBLIC_URL: must be set with TRUST_PROXY'],
  [{ TRUST_PROXY: 'true', PUBLIC_URL }, "TRUST_PROXY: must list the proxies' addresses"],
  [{ SMTP_URL: 'smtp://mail.example.com', MAIL_FROM: 'a@example.com' }, 'PUBLIC_URL: must be set with SMTP_URL'],
  [{ SMTP_URL: 'smtp://mail.example.com', PUBLIC_URL }, 'MAIL_FROM: must be set with SMTP_URL'],
  [{ S3_URL: 'https://s3.example.com/horses' }, 'S3_ACCESS_KEY_ID: must be set with S3_URL'],
  [{ ANDROID_PACKAGE: 'com.example.app' }, 'ANDROID_CERT_FINGERPRINTS: must be set with ANDROID_PACKAGE'],
])('%o is refused by name', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
