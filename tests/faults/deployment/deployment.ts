import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabaseIfMissing, dropDatabasesWithPrefix, getDatabaseUrl } from '@rental/server/dev/local-database';
import { createFakeClock } from '@rental/server/testing/fake-clock';
import { startMailServer } from '@rental/server/testing/mail-server';
import { createProductionVariables } from '@rental/server/testing/production-process';
import { queryReadableRecords } from '@rental/server/testing/query-readable-records';
import sharp from 'sharp';
import { createDatabase, createPool } from '../../../apps/server/src/infrastructure/database/connection.ts';
import { createLogger } from '../../../apps/server/src/infrastructure/logger.ts';
import { createVerifier } from '../../../apps/server/src/modules/accounts/create-verifier.ts';
import { createCluster } from './cluster.ts';
import { cutConnections, runQueuedJobs, TEST_APPLICATION_NAME } from './database.ts';
import { startPushService } from './push-service.ts';

/**
 * Creates a database, a file directory and the mail and push stand-ins for production processes, and starts no process.
 * The result has the members of `TestServer` that the factories use.
 */
export async function createDeployment() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName}_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(databaseName, templateName);
  const directory = await mkdtemp(join(tmpdir(), 'rental-faults-'));
  const fileDirectory = join(directory, 'files');
  await mkdir(fileDirectory);
  const mailServer = await startMailServer();
  const pushService = await startPushService();
  const clock = createFakeClock();

  const variables = {
    ...(await createProductionVariables(getDatabaseUrl(databaseName), directory)),
    FILE_DIRECTORY: fileDirectory,
    LOG_LEVEL: 'error',
    SMTP_PORT: String(mailServer.port),
    // Without this variable, expo-server-sdk would contact the real push service.
    EXPO_BASE_URL: pushService.url,
    NODE_OPTIONS: `--import=${import.meta.resolve('./shift-clock.ts')}`,
    CLOCK_OFFSET_MS: String(clock.now().getTime() - Date.now()),
  };
  const cluster = createCluster(variables);

  const poolUrl = new URL(getDatabaseUrl(databaseName));
  poolUrl.searchParams.set('application_name', TEST_APPLICATION_NAME);
  const pool = createPool(poolUrl.href, createLogger('error'));
  const context = { pool, database: createDatabase(pool), clock };

  return {
    ...cluster,
    variables,
    databaseName,
    directory,
    fileDirectory,
    mailServer,
    pushService,
    context,
    clock,
    mailer: mailServer.inbox,
    sharp,
    createVerifier: (email: string) => createVerifier(context, { email, displayName: 'Vera Novak' }),
    queryReadableRecords: (userIds: string[]) => queryReadableRecords(context, userIds),
    runQueuedJobs: () => runQueuedJobs(pool),
    cutConnections: (statementPattern?: string) => cutConnections(pool, statementPattern),
    async stop() {
      await cluster.close();
      await Promise.all([mailServer.stop(), pushService.stop(), pool.end()]);
      await rm(directory, { recursive: true });
      await dropDatabasesWithPrefix(databaseName);
    },
  };
}
