import { join } from 'node:path';
import cors from '@fastify/cors';
import { pino } from 'pino';
import { createApp, type App } from '../src/app.ts';
import type { Dependencies } from '../src/infrastructure/context.ts';
import { createPool } from '../src/infrastructure/database/connection.ts';
import { createDiskFileStore } from '../src/infrastructure/files/disk-file-store.ts';
import { createEncryptedFileStore } from '../src/infrastructure/files/encrypted-file-store.ts';
import { createMediaPool } from '../src/infrastructure/media/media-pool.ts';
import { createSealCertificate, type SealCertificate } from '../src/infrastructure/seal-certificate.ts';

const MEDIA_THREAD_COUNT = 2;
const LOCAL_SECRET = 'for-development-and-testing-only';

let sealCertificate: SealCertificate | undefined;

/** Generating a key is slow, so it happens at the first seal of a process. */
function getSealCertificate(): SealCertificate {
  sealCertificate ??= createSealCertificate('Rental Companion (development)');
  return sealCertificate;
}

interface LocalAppOptions extends Pick<Dependencies, 'clock' | 'mailer' | 'pushSender' | 'publicUrl'> {
  databaseUrl: string;
  fileDirectory: string;
}

/** The real app on real PostgreSQL and real files, with the stand-ins that development and tests pass in. */
export function createLocalApp({ databaseUrl, fileDirectory, ...dependencies }: LocalAppOptions): App {
  // Unlike the production logger, this one prints error messages.
  const logger = pino({ level: 'error' });
  const app = createApp({
    ...dependencies,
    logger,
    pool: createPool(databaseUrl, logger),
    media: createMediaPool(MEDIA_THREAD_COUNT),
    publicFiles: createDiskFileStore(join(fileDirectory, 'public')),
    privateFiles: createEncryptedFileStore(createDiskFileStore(join(fileDirectory, 'private')), [
      Buffer.from(LOCAL_SECRET),
    ]),
    signingSecret: LOCAL_SECRET,
    getSealCertificate,
  });
  // The preview runs on another origin.
  app.server.register(cors, { methods: ['GET', 'POST', 'PUT', 'DELETE'] });
  return app;
}
