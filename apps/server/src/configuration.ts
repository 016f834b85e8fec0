import { type } from '@rental/domain/values';
import type { EncryptionKeys } from './infrastructure/files/encrypted-file-store.ts';

const Port = type('string.integer.parse').to('1 <= number <= 65535');

const EncryptionKeyList = type(/^[\da-f]{64}(?:,[\da-f]{64})*$/i)
  .describe('keys of 64 hexadecimal digits, separated by commas')
  .pipe((text): EncryptionKeys => {
    const [currentKey = '', ...previousKeys] = text.split(',');
    return [Buffer.from(currentKey, 'hex'), ...previousKeys.map((key) => Buffer.from(key, 'hex'))];
  });

const Configuration = type({
  DATABASE_URL: type(/^postgres(?:ql)?:\/\//).describe('a postgres:// URL'),
  HOST: "string > 0 = '127.0.0.1'",
  PORT: Port.default('3000'),
  LOG_LEVEL: "'debug' | 'info' | 'warn' | 'error' = 'info'",
  SIGNING_SECRET: 'string >= 32',
  FILE_DIRECTORY: 'string > 0',
  FILE_ENCRYPTION_KEYS: EncryptionKeyList,
  SEAL_CERTIFICATE_FILE: 'string > 0',
  SEAL_CERTIFICATE_PASSWORD: 'string',
  SMTP_HOST: 'string > 0',
  SMTP_PORT: Port.default('587'),
  SMTP_SECURITY: "'starttls' | 'tls' | 'none' = 'starttls'",
  'SMTP_USER?': 'string',
  'SMTP_PASSWORD?': 'string',
  MAIL_FROM: 'string > 0',
  'EXPO_ACCESS_TOKEN?': 'string',
});
export type Configuration = typeof Configuration.infer;

/** Ends the process with one line for each missing or invalid variable. */
export function readConfiguration(): Configuration {
  const configuration = Configuration({ ...process.env });
  if (configuration instanceof type.errors) {
    console.error(`Invalid configuration (see .env.example):\n${configuration.summary}`);
    process.exit(1);
  }
  return configuration;
}
