import { MAX_FILE_BYTES } from '@rental/domain/documents';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { hasErrorCode } from '../../infrastructure/error-code.ts';
import { assertSignedUrl } from '../../infrastructure/files/signed-url.ts';
import { receiveUpload } from './receive-upload.ts';
import { createUploadBudget } from './upload-budget.ts';
import { createUploadThrottle } from './upload-throttle.ts';

function assertFileSize(sizeBytes: number, reply: FastifyReply): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    // The rest of the body is never read.
    reply.header('connection', 'close');
    throw new ApiError('FILE_NOT_ALLOWED', `A file may have at most ${MAX_FILE_BYTES} bytes`);
  }
}

/** Fastify's `bodyLimit` does not apply to a streamed body, so this counts the bytes. */
async function* readBody(request: FastifyRequest, reply: FastifyReply): AsyncIterable<Buffer> {
  let sizeBytes = 0;
  try {
    // Destroying the request would also discard the error response.
    for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
      sizeBytes += chunk.length;
      assertFileSize(sizeBytes, reply);
      yield chunk;
    }
  } catch (error) {
    throw hasErrorCode(error, 'ECONNRESET') ? new ApiError('BAD_REQUEST', 'The client aborted the upload') : error;
  }
}

export async function registerUploadRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  // The content decides a file's type, so the declared type is ignored.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _body, done) => done(null));

  const uploadBudget = createUploadBudget();
  const throttleStream = createUploadThrottle();
  server.put<{ Params: { ownerId: string; id: string } }>('/files/uploads/:ownerId/:id', async (request, reply) => {
    assertSignedUrl(context, 'PUT', request.url);
    const sizeBytes = Number(request.headers['content-length'] ?? MAX_FILE_BYTES);
    assertFileSize(sizeBytes, reply);
    reply.raw.once('close', uploadBudget.reserve({ ownerId: request.params.ownerId, sizeBytes }));

    await receiveUpload(context, request.params, throttleStream(readBody(request, reply)));
    return reply.code(204).send();
  });
}
