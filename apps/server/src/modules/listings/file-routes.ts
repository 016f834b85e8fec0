import { PhotoSize } from '@rental/domain/listings';
import { Id, type } from '@rental/domain/values';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../infrastructure/context.ts';
import { getPhotoKey } from './photo-queries.ts';

const PhotoParameters = type({ id: Id, size: PhotoSize });

export async function registerPhotoFileRoutes(server: FastifyInstance, context: AppContext): Promise<void> {
  server.get('/files/photos/:id/:size.webp', async ({ params }, reply) => {
    const file =
      PhotoParameters.allows(params) && (await context.publicFiles.read(getPhotoKey(params.id, params.size)));
    if (!file) {
      return reply.callNotFound();
    }
    return reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable').send(file);
  });
}
