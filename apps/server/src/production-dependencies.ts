import { join } from 'node:path';
import type { Configuration } from './configuration.ts';
import { systemClock } from './infrastructure/clock.ts';
import type { Dependencies } from './infrastructure/context.ts';
import { createPool } from './infrastructure/database/connection.ts';
import { createDiskFileStore } from './infrastructure/files/disk-file-store.ts';
import { createEncryptedFileStore } from './infrastructure/files/encrypted-file-store.ts';
import { createLogger } from './infrastructure/logger.ts';
import { createSmtpMailer } from './infrastructure/mailer.ts';
import { createMediaPool } from './infrastructure/media/media-pool.ts';
import { createExpoPushSender } from './infrastructure/push/expo-push-sender.ts';
import { readSealCertificate } from './infrastructure/seal-certificate.ts';

export function createProductionDependencies(configuration: Configuration): Dependencies {
  const sealCertificate = readSealCertificate(
    configuration.SEAL_CERTIFICATE_FILE,
    configuration.SEAL_CERTIFICATE_PASSWORD,
  );
  const logger = createLogger(configuration.LOG_LEVEL);
  return {
    pool: createPool(configuration.DATABASE_URL, logger),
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
    media: createMediaPool(),
    publicFiles: createDiskFileStore(join(configuration.FILE_DIRECTORY, 'public')),
    privateFiles: createEncryptedFileStore(
      createDiskFileStore(join(configuration.FILE_DIRECTORY, 'private')),
      configuration.FILE_ENCRYPTION_KEYS,
    ),
    signingSecret: configuration.SIGNING_SECRET,
    getSealCertificate: () => sealCertificate,
  };
}
