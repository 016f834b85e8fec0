import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../infrastructure/context.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { readDocumentFile } from './document-files.ts';
import { getDocument } from './queries.ts';
import { readPage, readThumbnail } from './read-preview.ts';
import { readSharedPage } from './read-shared-page.ts';

const PREVIEW_MIME = 'image/jpeg';

interface Route<ParameterName extends string> {
  Params: Record<ParameterName, string>;
}

/** The signature covers the whole path, so every parameter is one that the server chose. */
export async function registerDownloadRoutes(server: FastifyInstance, context: AppContext): Promise<void> {
  server.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    assertSignedUrl(context, 'GET', request.url);
  });

  server.get<Route<'id'>>('/files/documents/:id/original', async ({ params }, reply) => {
    const document = await getDocument(context.database, params.id);
    const content = await readDocumentFile(context, document);
    return reply.type(document.mime).header('content-disposition', 'attachment').send(content);
  });

  server.get<Route<'id'>>('/files/documents/:id/thumbnail', async ({ params }, reply) => {
    const image = await readThumbnail(context, await getDocument(context.database, params.id));
    return reply.type(PREVIEW_MIME).send(image);
  });

  server.get<Route<'id' | 'pageIndex'>>('/files/documents/:id/pages/:pageIndex', async ({ params }, reply) => {
    const image = await readPage(context, await getDocument(context.database, params.id), Number(params.pageIndex));
    return reply.type(PREVIEW_MIME).send(image);
  });

  server.get<Route<'viewerId' | 'documentId' | 'pageIndex'>>(
    '/files/viewers/:viewerId/documents/:documentId/pages/:pageIndex',
    async ({ params }, reply) => {
      const image = await readSharedPage(context, { ...params, pageIndex: Number(params.pageIndex) });
      return reply.type(PREVIEW_MIME).send(image);
    },
  );
}
