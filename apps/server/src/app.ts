import accepts from '@fastify/accepts';
import websocket from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { registerApiRoutes } from './http/api-routes.ts';
import { createServer } from './http/create-server.ts';
import { registerHealthRoutes } from './http/health-routes.ts';
import type { AppContext, Dependencies } from './infrastructure/context.ts';
import { createDatabase } from './infrastructure/database/connection.ts';
import { registerDownloadRoutes } from './modules/documents/download-routes.ts';
import { registerUploadRoute } from './modules/documents/upload-route.ts';
import { registerListingExportRoute } from './modules/imports/file-routes.ts';
import { registerPhotoFileRoutes } from './modules/listings/file-routes.ts';
import { registerShareRoute } from './modules/listings/share-route.ts';
import { registerEmailLinkRoute } from './modules/notifications/email-link-route.ts';
import { registerAccountExportRoute } from './modules/privacy/export-route.ts';
import { registerSyncSocketRoute } from './modules/sync/socket-route.ts';
import { registerStatementFileRoutes } from './modules/tenancies/file-routes.ts';

// A phone that lost its network never confirms a close, and must not hold up a shutdown.
const SOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 2000 };

export interface App {
  server: FastifyInstance;
  context: AppContext;
}

export function createApp(dependencies: Dependencies, trustedProxies?: string): App {
  const context: AppContext = { ...dependencies, database: createDatabase(dependencies.pool) };
  const server = createServer(context.logger, trustedProxies);

  server.register(accepts);
  server.register(websocket, { options: SOCKET_OPTIONS });
  server.register(registerHealthRoutes, context);
  server.register(registerApiRoutes, context);
  server.register(registerUploadRoute, context);
  server.register(registerDownloadRoutes, context);
  server.register(registerListingExportRoute, context);
  server.register(registerPhotoFileRoutes, context);
  server.register(registerShareRoute, context);
  server.register(registerEmailLinkRoute);
  server.register(registerStatementFileRoutes, context);
  server.register(registerAccountExportRoute, context);
  server.register(registerSyncSocketRoute, context);

  return { server, context };
}

/** The app of a process that serves no users. Its only routes are the health checks. */
export function createWorkerApp(dependencies: Dependencies): App {
  const context: AppContext = { ...dependencies, database: createDatabase(dependencies.pool) };
  const server = createServer(context.logger);
  server.register(registerHealthRoutes, context);
  return { server, context };
}

/** Waits for running requests, then releases the dependencies. */
export async function closeApp({ server, context }: App): Promise<void> {
  await server.close();
  await context.media.close();
  await context.pool.end();
}
