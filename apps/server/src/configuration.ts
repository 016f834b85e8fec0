import { type } from '@rental/domain/values';
import type { EncryptionKeys } from './infrastructure/files/encrypted-file-store.ts';

const Port = type('string.integer.parse').to('1 <= number <= 65535');
const HttpUrl = type(/^https?:\/\//).describe('an http:// or https:// URL');
const Origin = type(/^https?:\/\/[\w.-]+(?::\d+)?\/?$/).describe('a URL without a path, such as https://example.com');

const EncryptionKeyList = type(/^[\da-f]{64}(?:,[\da-f]{64})*$/i)
  .describe('keys of 64 hexadecimal digits, separated by commas')
  .pipe((text): EncryptionKeys => {
    const [currentKey = '', ...previousKeys] = text.split(',');
    return [Buffer.from(currentKey, 'hex'), ...previousKeys.map((key) => Buffer.from(key, 'hex'))];
  });

const CommonConfiguration = type({
  DATABASE_URL: type(/^postgres(?:ql)?:\/\//).describe('a postgres:// URL'),
  // Migrating takes two connections.
  DATABASE_POOL_SIZE: type('string.integer.parse').to('number >= 2').default('10'),
  MEDIA_THREAD_COUNT: type('string.integer.parse').to('number >= 1').default('1'),
  PROCESS_ROLE: "'all' | 'api' | 'worker' = 'all'",
  HOST: "string = '127.0.0.1'",
  PORT: Port.default('3000'),
  PUBLIC_URL: Origin,
  'TRUSTED_PROXIES?': 'string',
  METRICS_HOST: "string = '127.0.0.1'",
  'METRICS_PORT?': Port,
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' = 'info'",
  'SENTRY_DSN?': HttpUrl,
  SIGNING_SECRET: 'string >= 32',
  FILE_ENCRYPTION_KEYS: EncryptionKeyList,
  SEAL_CERTIFICATE_FILE: 'string',
  SEAL_CERTIFICATE_PASSWORD: "string = ''",
  SMTP_HOST: 'string',
  SMTP_PORT: Port.default('587'),
  SMTP_SECURITY: "'starttls' | 'tls' | 'none' = 'starttls'",
  'SMTP_USER?': 'string',
  'SMTP_PASSWORD?': 'string',
  MAIL_FROM: 'string',
  'EXPO_ACCESS_TOKEN?': 'string',
});

const DiskConfiguration = CommonConfiguration.merge({
  FILE_STORE: type("'disk'").describe('"disk" or "s3"').default('disk'),
  FILE_DIRECTORY: 'string',
});

const S3Configuration = CommonConfiguration.merge({
  FILE_STORE: "'s3'",
  'S3_ENDPOINT?': HttpUrl,
  S3_REGION: "string = 'us-east-1'",
  S3_BUCKET: 'string',
  S3_ACCESS_KEY_ID: 'string',
  S3_SECRET_ACCESS_KEY: 'string',
});

export type Configuration = typeof DiskConfiguration.infer | typeof S3Configuration.infer;

/** Throws with one line for each missing or invalid variable. An empty variable counts as missing. */
export function readConfiguration(): Configuration {
  const variables = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const configuration = variables.FILE_STORE === 's3' ? S3Configuration(variables) : DiskConfiguration(variables);
  if (configuration instanceof type.errors) {
    // The default message quotes the value, which can be a secret.
    const lines = [...configuration].map(({ propString, expected }) => `${propString} must be ${expected}`);
    throw new Error(`Invalid configuration (see .env.example):\n${lines.join('\n')}`);
  }
  return configuration;
}
