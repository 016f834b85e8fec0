import { Readable } from 'node:stream';
import { makeZip } from 'client-zip';
import type { FastifyInstance } from 'fastify';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { listExportFiles } from './list-export-files.ts';

export async function registerAccountExportRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  // The URL names a session and not a user, so that signing out ends it.
  server.get<{ Params: { sessionId: string } }>('/files/account-exports/:sessionId', async (request, reply) => {
    assertSignedUrl(context, 'GET', request.url);
    const { sessionId } = request.params;
    const query = context.database.selectFrom('session').select('userId').where('id', '=', sessionId);
    const { userId } = requireFound(await query.executeTakeFirst(), 'Session', sessionId);
    return reply
      .type('application/zip')
      .header('cache-control', 'no-store')
      .send(Readable.from(makeZip(listExportFiles(context, userId)), { objectMode: false }));
  });
}
