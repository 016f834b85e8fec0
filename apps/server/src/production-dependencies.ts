import { join } from 'node:path';
import type { Configuration } from './configuration.ts';
import { systemClock } from './infrastructure/clock.ts';
import type { Dependencies } from './infrastructure/context.ts';
import { createPool } from './infrastructure/database/connection.ts';
import { createDiskFileStore } from './infrastructure/files/disk-file-store.ts';
import { createEncryptedFileStore } from './infrastructure/files/encrypted-file-store.ts';
import type { RewritableFileStore } from './infrastructure/files/file-store.ts';
import { createS3Client, createS3FileStore } from './infrastructure/files/s3-file-store.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mailer.ts';
import { createMediaPool } from './infrastructure/media/media-pool.ts';
import { sendErrorReport } from './infrastructure/monitoring.ts';
import { createExpoPushSender } from './infrastructure/push/expo-push-sender.ts';
import { readSealCertificate } from './infrastructure/seal-certificate.ts';

function createFileStore(configuration: Configuration, name: 'public' | 'private'): RewritableFileStore {
  if (configuration.FILE_STORE === 'disk') {
    return createDiskFileStore(join(configuration.FILE_DIRECTORY, name));
  }
  const client = createS3Client({
    endpoint: configuration.S3_ENDPOINT,
    region: configuration.S3_REGION,
    credentials: { accessKeyId: configuration.S3_ACCESS_KEY_ID, secretAccessKey: configuration.S3_SECRET_ACCESS_KEY },
  });
  return createS3FileStore(client, configuration.S3_BUCKET, `${name}/`);
}

export function createProductionDependencies(configuration: Configuration): Dependencies {
  const sealCertificate = readSealCertificate(
    configuration.SEAL_CERTIFICATE_FILE,
    configuration.SEAL_CERTIFICATE_PASSWORD,
  );
  const logger = createLogger(configuration.LOG_LEVEL, sendErrorReport);
  return {
    pool: createPool(configuration.DATABASE_URL, logger, configuration.DATABASE_POOL_SIZE),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer({
      host: configuration.SMTP_HOST,
      port: configuration.SMTP_PORT,
      security: configuration.SMTP_SECURITY,
      user: configuration.SMTP_USER,
      password: configuration.SMTP_PASSWORD,
      from: configuration.MAIL_FROM,
    }),
    pushSender: createExpoPushSender(logger, configuration.EXPO_ACCESS_TOKEN),
    media: createMediaPool(configuration.MEDIA_THREAD_COUNT),
    publicFiles: createFileStore(configuration, 'public'),
    privateFiles: createEncryptedFileStore(
      createFileStore(configuration, 'private'),
      configuration.FILE_ENCRYPTION_KEYS,
    ),
    publicUrl: configuration.PUBLIC_URL,
    signingSecret: configuration.SIGNING_SECRET,
    getSealCertificate: () => sealCertificate,
  };
}
