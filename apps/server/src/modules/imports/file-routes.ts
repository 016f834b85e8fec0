import { Readable } from 'node:stream';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../infrastructure/context.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { exportListings } from './export-listings.ts';

export const LISTING_EXPORT_PATH = '/files/listing-exports';

export async function registerListingExportRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  server.get<{ Params: { ownerId: string } }>(`${LISTING_EXPORT_PATH}/:ownerId`, async (request, reply) => {
    assertSignedUrl(context, 'GET', request.url);
    return reply
      .type('text/csv; charset=utf-8')
      .header('cache-control', 'no-store')
      .header('content-disposition', 'attachment; filename="listings.csv"')
      .send(Readable.from(exportListings(context.database, request.params.ownerId), { objectMode: false }));
  });
}
