import { MAX_FILE_BYTES } from '@rental/domain/documents';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { hasErrorCode } from '../../infrastructure/error-code.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { registerDownloadRoutes } from './download-routes.ts';
import { receiveUpload } from './receive-upload.ts';
import { createUploadBudget } from './upload-budget.ts';

export async function registerDocumentFileRoutes(server: FastifyInstance, context: AppContext): Promise<void> {
  server.register(registerDownloadRoutes, context);

  // The content decides a file's type, so the declared type is ignored.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  const uploadBudget = createUploadBudget();
  server.put<{ Params: { ownerId: string; id: string }; Body: Buffer | undefined }>('/files/uploads/:ownerId/:id', {
    bodyLimit: MAX_FILE_BYTES,
    // `onRequest` runs before the body is read.
    async onRequest({ url, params, headers }, reply) {
      assertSignedUrl(context, 'PUT', url);
      const sizeBytes = Math.min(Number(headers['content-length'] ?? MAX_FILE_BYTES), MAX_FILE_BYTES);
      reply.raw.once('close', uploadBudget.reserve({ ownerId: params.ownerId, sizeBytes }));
    },
    errorHandler(error) {
      if (hasErrorCode(error, 'FST_ERR_CTP_BODY_TOO_LARGE')) {
        throw new ApiError('FILE_NOT_ALLOWED', `A file may have at most ${MAX_FILE_BYTES} bytes`);
      }
      throw error;
    },
    async handler(request, reply) {
      await receiveUpload(context, request.params, request.body ?? Buffer.alloc(0));
      return reply.code(204).send();
    },
  });
}
