import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import { errorStatuses } from '@rental/contract';
import { fastify, type FastifyInstance } from 'fastify';
import { registerApiRoutes } from './http/api-routes.ts';
import { reportError } from './http/report-error.ts';
import { ApiError } from './infrastructure/api-error.ts';
import type { AppContext, Dependencies } from './infrastructure/context.ts';
import { createDatabase } from './infrastructure/database/connection.ts';
import { registerDocumentFileRoutes } from './modules/documents/file-routes.ts';
import { registerListingExportRoute } from './modules/imports/file-routes.ts';
import { registerPhotoFileRoutes } from './modules/listings/file-routes.ts';
import { registerShareRoute } from './modules/listings/share-route.ts';
import { registerAccountExportRoute } from './modules/privacy/export-route.ts';
import { registerSyncSocketRoute } from './modules/sync/socket-route.ts';
import { registerStatementFileRoutes } from './modules/tenancies/file-routes.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;

export interface App {
  server: FastifyInstance;
  context: AppContext;
}

export function createApp(dependencies: Dependencies): App {
  const context: AppContext = { ...dependencies, database: createDatabase(dependencies.pool) };
  const server = fastify({ loggerInstance: context.logger, bodyLimit: MAX_JSON_BODY_BYTES });

  server.setErrorHandler((error, request, reply) => {
    const apiError = reportError(error, request.log);
    return reply.code(errorStatuses[apiError.code]).send(apiError.toJSON());
  });
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'The route was not found');
  });

  // No response depends on cookies, so a page on another origin may embed photos.
  server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  server.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  server.register(registerApiRoutes, context);
  server.register(registerDocumentFileRoutes, context);
  server.register(registerListingExportRoute, context);
  server.register(registerPhotoFileRoutes, context);
  server.register(registerShareRoute, context);
  server.register(registerStatementFileRoutes, context);
  server.register(registerAccountExportRoute, context);
  server.register(registerSyncSocketRoute, context);
  server.get('/health', () => ({ status: 'ok' }));

  return { server, context };
}

/** Waits for running requests, then releases the dependencies. */
export async function closeApp({ server, context }: App): Promise<void> {
  await server.close();
  await context.media.close();
  await context.pool.end();
}
