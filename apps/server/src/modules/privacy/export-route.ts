import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../infrastructure/context.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { getSessionUserId } from './export-queries.ts';
import { listExportFiles } from './list-export-files.ts';

export const ACCOUNT_EXPORT_PATH = '/files/account-exports';

export async function registerAccountExportRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  // The URL names a session and not a user, so that signing out ends it.
  server.get<{ Params: { sessionId: string } }>(`${ACCOUNT_EXPORT_PATH}/:sessionId`, async (request, reply) => {
    assertSignedUrl(context, 'GET', request.url);
    const userId = await getSessionUserId(context.database, request.params.sessionId);
    return reply
      .type('application/zip')
      .header('cache-control', 'no-store')
      .send(Readable.from(makeZip(listExportFiles(context, userId)), { objectMode: false }));
  });
}
