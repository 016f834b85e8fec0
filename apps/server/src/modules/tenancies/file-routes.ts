import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../infrastructure/context.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { loadStatement } from './load-statement.ts';
import { formatStatementCsv } from './statement-csv.ts';
import { createStatementPdfData } from './statement-pdf-data.ts';

interface Route {
  Params: { userId: string; tenancyId: string };
}

export async function registerStatementFileRoutes(server: FastifyInstance, context: AppContext): Promise<void> {
  server.addHook('onRequest', async (request, reply) => {
    assertSignedUrl(context, 'GET', request.url);
    reply.headers({ 'cache-control': 'no-store', 'content-disposition': 'attachment' });
  });

  server.get<Route>('/files/statements/:userId/:tenancyId/pdf', async ({ params }, reply) => {
    const statement = await loadStatement(context, params.tenancyId, params.userId);
    const pdf = await context.media.run('renderStatement', createStatementPdfData(statement));
    return reply.type('application/pdf').send(pdf);
  });

  server.get<Route>('/files/statements/:userId/:tenancyId/csv', async ({ params }, reply) => {
    const statement = await loadStatement(context, params.tenancyId, params.userId);
    return reply.type('text/csv; charset=utf-8').send(formatStatementCsv(statement));
  });
}
