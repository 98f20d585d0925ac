import { resolve } from 'node:path';
import proxyAddr from 'proxy-addr';
import * as v from 'valibot';
import { OperatorError } from './operator-error';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

/** docs/settings.md explains each of these. */
export interface Settings {
  port: number;
  host: string;
  /** An absolute path. */
  dataDir: string;
  databaseUrl?: string;
  databaseListenUrl?: string;
  databasePoolSize: number;
  /** An origin, with no slash at the end. Unset in a local trial. */
  publicUrl?: string;
  push: 'local' | 'expo';
  jwtSecret?: string;
  setupToken?: string;
  smtpUrl?: string;
  mailFrom: string;
  expoAccessToken?: string;
  trustProxy?: string[];
  cronSecret?: string;
  privacyUrl?: string;
  logLevel: (typeof LOG_LEVELS)[number];
}

export type Environment = Record<string, string | undefined>;

function wholeNumber(min: number, max: number): v.GenericSchema<string, number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

function url(protocols: RegExp, example: string): v.GenericSchema<string> {
  const fits = (text: string): boolean => protocols.test(text) && URL.canParse(text);
  return v.pipe(v.string(), v.check(fits, `must be an address like ${example}`));
}

function areNetworks(list: string[]): boolean {
  // Meant as a count of proxies, 1 would be read as the address 0.0.0.1.
  if (list.some((entry) => /^\d+$/.test(entry))) return false;
  try {
    proxyAddr.compile(list);
    return true;
  } catch {
    return false;
  }
}

const postgresUrl = url(/^postgres(ql)?:\/\//, 'postgres://user:password@host:5432/kickstand');

const environmentSchema = v.object({
  PORT: v.optional(wholeNumber(0, 65535), '3000'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(v.string(), 'data'),
  DATABASE_URL: v.optional(postgresUrl),
  DATABASE_LISTEN_URL: v.optional(postgresUrl),
  DATABASE_POOL_SIZE: v.optional(wholeNumber(2, 500), '10'),
  PUBLIC_URL: v.optional(
    v.pipe(
      url(/^https?:\/\/[^/?#@]+\/?$/i, 'https://book.example.com, with no path'),
      v.transform((text) => new URL(text).origin),
    ),
  ),
  PUSH: v.optional(v.picklist(['local', 'expo'], 'must be local or expo')),
  JWT_SECRET: v.optional(v.string()),
  SETUP_TOKEN: v.optional(v.string()),
  SMTP_URL: v.optional(url(/^smtps?:\/\//, 'smtps://user:password@mail.example.com')),
  MAIL_FROM: v.optional(
    v.pipe(
      v.string(),
      v.regex(
        /^([^<>\r\n]*<[^\s@<>]+@[^\s@<>]+>|[^\s@<>]+@[^\s@<>]+)$/,
        'must be a sender like Kickstand <service@example.com>',
      ),
    ),
  ),
  EXPO_ACCESS_TOKEN: v.optional(v.string()),
  TRUST_PROXY: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(/[\s,]+/).filter(Boolean)),
      v.check(areNetworks, "must list the proxies' addresses, like loopback or 10.0.0.0/8"),
    ),
  ),
  CRON_SECRET: v.optional(v.string()),
  PRIVACY_URL: v.optional(url(/^https?:\/\//, 'https://example.com/privacy')),
  LOG_LEVEL: v.optional(v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`), 'info'),
});

type ParsedEnvironment = v.InferOutput<typeof environmentSchema>;

const SECRET_LENGTHS = [
  ['JWT_SECRET', 32],
  ['SETUP_TOKEN', 16],
  ['CRON_SECRET', 16],
] as const;

function checkFitForPublic(env: ParsedEnvironment): void {
  if (!env.SMTP_URL) {
    throw new OperatorError(
      'SMTP_URL must be set with PUBLIC_URL, or no sign-up code would arrive.',
    );
  }
  for (const [name, length] of SECRET_LENGTHS) {
    const secret = env[name];
    if (secret !== undefined && secret.length < length) {
      throw new OperatorError(`${name} must have at least ${length} characters.`);
    }
  }
}

function parseEnvironment(environment: Environment): ParsedEnvironment {
  // Compose files and hosting dashboards pass an unset value as an empty one.
  const given = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const result = v.safeParse(environmentSchema, Object.fromEntries(given), { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new OperatorError(`${v.getDotPath(issue)} ${issue.message}.`);
}

/** Refuses a wrong setting by name, never repeating its value: it may hold a password. */
export function readSettings(environment: Environment): Settings {
  const env = parseEnvironment(environment);
  if (env.PUBLIC_URL) checkFitForPublic(env);
  const mailDomain = env.PUBLIC_URL ? new URL(env.PUBLIC_URL).hostname : 'localhost';
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    databaseListenUrl: env.DATABASE_LISTEN_URL,
    databasePoolSize: env.DATABASE_POOL_SIZE,
    publicUrl: env.PUBLIC_URL,
    push: env.PUSH ?? (env.PUBLIC_URL ? 'expo' : 'local'),
    jwtSecret: env.JWT_SECRET,
    setupToken: env.SETUP_TOKEN,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? `Kickstand <no-reply@${mailDomain}>`,
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    trustProxy: env.TRUST_PROXY,
    cronSecret: env.CRON_SECRET,
    privacyUrl: env.PRIVACY_URL,
    logLevel: env.LOG_LEVEL,
  };
}
