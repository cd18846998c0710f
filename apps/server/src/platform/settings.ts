import { join, resolve } from 'node:path';
import * as z from 'zod';
import { packagePath } from './paths';
import { SetupError } from './setupError';

const GIB = 1024 ** 3;
const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;

const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must be an address such as ${example}` });
const webUrl = url(/^https?$/, 'https://example.com');
const positive = z.coerce.number('must be a number').positive('must be above 0');
const list = <Item extends z.ZodType<unknown, string>>(item: Item) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));

const environment = z.object({
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data/live'),
  WEB_DIR: z.string().default(packagePath('../mobile/dist')),
  PUBLIC_URL: webUrl
    .pipe(z.string().refine((text) => new URL(text).href === `${new URL(text).origin}/`, 'must have no path'))
    .transform((text) => new URL(text).origin)
    .optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address such as postgres://user:password@host/database')
    .optional(),
  TRUST_PROXY: list(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
      "must list the proxies' addresses or ranges, such as 10.0.0.0/8 or loopback",
    ),
  ).optional(),
  RATE_LIMIT_FACTOR: positive.default(1),
  STORAGE_QUOTA_GIB: positive.default(20),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  S3_URL: url(/^https?$/, 'https://s3.example.com/bucket').optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  PUSH_RELAY_URL: webUrl.optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be the team id, a full stop and the bundle id')
    .optional(),
  ANDROID_PACKAGE: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name such as com.example.app')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: list(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints, as pairs of hex digits with colons'),
  ).optional(),
});

export type Environment = Record<string, string | undefined>;

export const addressOf = (host: string, port: number) => `http://${host.includes(':') ? `[${host}]` : host}:${port}`;

/** Reads and checks every setting. A blank value counts as unset. */
export function readSettings(given: Environment) {
  const filled = Object.entries(given).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = environment.safeParse(Object.fromEntries(filled));
  if (!parsed.success) {
    throw new SetupError(parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'));
  }
  const env = parsed.data;

  function needed<Name extends keyof typeof env>(name: Name, reason: string) {
    const value = env[name];
    if (value === undefined) throw new SetupError(`${name}: must be set with ${reason}`);
    return value;
  }
  if (env.TRUST_PROXY) needed('PUBLIC_URL', 'TRUST_PROXY');
  if (env.SMTP_URL) needed('PUBLIC_URL', 'SMTP_URL');
  if (!LOOPBACK.test(env.HOST)) needed('PUBLIC_URL', 'a HOST other than loopback');
  if (env.S3_ACCESS_KEY_ID) needed('S3_URL', 'S3_ACCESS_KEY_ID');
  if (env.ANDROID_CERT_FINGERPRINTS) needed('ANDROID_PACKAGE', 'ANDROID_CERT_FINGERPRINTS');

  const dataDir = resolve(env.DATA_DIR);
  return {
    port: env.PORT,
    host: env.HOST,
    /** With no closing slash. Where it was not given, `listen` sets it to the bound address. */
    publicUrl: env.PUBLIC_URL ?? addressOf(env.HOST, env.PORT),
    publicUrlGiven: env.PUBLIC_URL !== undefined,
    dataDir,
    /** For uploads in progress. It is beside the data, since the system's may be held in memory. */
    tempDir: join(dataDir, 'tmp'),
    webDir: resolve(env.WEB_DIR),
    databaseUrl: env.DATABASE_URL,
    trustProxy: env.TRUST_PROXY,
    rateLimitFactor: env.RATE_LIMIT_FACTOR,
    storageQuotaBytes: Math.round(env.STORAGE_QUOTA_GIB * GIB),
    logLevel: env.LOG_LEVEL,
    s3: env.S3_URL
      ? {
          url: env.S3_URL.replace(/\/+$/, ''),
          accessKeyId: needed('S3_ACCESS_KEY_ID', 'S3_URL'),
          secretAccessKey: needed('S3_SECRET_ACCESS_KEY', 'S3_URL'),
          region: env.S3_REGION,
        }
      : undefined,
    smtp: env.SMTP_URL ? { url: env.SMTP_URL, from: needed('MAIL_FROM', 'SMTP_URL') } : undefined,
    contactEmail: env.CONTACT_EMAIL,
    pushRelayUrl: env.PUSH_RELAY_URL,
    iosAppId: env.IOS_APP_ID,
    androidPackage: env.ANDROID_PACKAGE,
    androidCertFingerprints: env.ANDROID_PACKAGE ? needed('ANDROID_CERT_FINGERPRINTS', 'ANDROID_PACKAGE') : [],
  };
}

export type Settings = ReturnType<typeof readSettings>;
