import type { Role, SignInMethod } from '@rental/domain/accounts';
import type pg from 'pg';
import type { Clock } from './clock.ts';
import type { Database } from './database/connection.ts';
import type { EncryptedFileStore } from './files/encrypted-file-store.ts';
import type { FileStore } from './files/file-store.ts';
import type { Logger } from './logger.ts';
import type { Mailer } from './mailer.ts';
import type { MediaPool } from './media/media-pool.ts';
import type { PushSender } from './push/push-sender.ts';
import type { SealCertificate } from './seal-certificate.ts';

/** Everything that touches the outside world. Each entry point passes in its own implementations. */
export interface Dependencies {
  pool: pg.Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  pushSender: PushSender;
  media: MediaPool;
  publicFiles: FileStore;
  privateFiles: EncryptedFileStore;
  /** The origin at which users reach the server, for links in emails. */
  publicUrl: string;
  /** The HMAC key for signed URLs and email codes. */
  signingSecret: string;
  getSealCertificate(): SealCertificate;
}

export interface AppContext extends Dependencies {
  database: Database;
}

export interface RequestContext extends AppContext {
  ipAddress: string;
  accessToken: string | undefined;
}

export interface Authentication {
  user: { id: string; role: Role };
  session: { id: string; signInMethod: SignInMethod };
}

export interface UserContext extends RequestContext, Authentication {}
