import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import { errorStatuses } from '@rental/contract';
import { MINUTE_MS } from '@rental/domain/values';
import { fastify, LogController, type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { ApiError } from '../infrastructure/api-error.ts';
import type { Logger } from '../infrastructure/logger.ts';
import { reportError } from './report-error.ts';
import { getRouteName } from './route-name.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
// Long enough for the largest upload at 200 kbit/s.
const REQUEST_BODY_TIMEOUT_MS = 11 * MINUTE_MS;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Logs one line for each request, when it ends. The line names the route, because a URL can hold a signature. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const fields = {
      method: request.method,
      route: getRouteName(request),
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      err: error ?? undefined,
    };
    request.log.info(fields, 'Request completed');
  }
}

/** `trustedProxies` lists the addresses and ranges, separated by commas, whose X-Forwarded-For header counts. */
export function createServer(logger: Logger, trustedProxies?: string): FastifyInstance {
  const server = fastify({
    loggerInstance: logger,
    logController: new RequestLogController({ requestIdLogLabel: 'requestId' }),
    genReqId: () => randomUUID(),
    trustProxy: trustedProxies ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_BODY_TIMEOUT_MS,
    return503OnClosing: false,
  });

  server.decorateRequest('procedureName', null);
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  // Node closes only the connections that are idle when closing starts. A busy one would stay open after its response.
  server.addHook('preClose', async () => {
    const timer = setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    server.server.once('close', () => clearInterval(timer));
  });

  server.setErrorHandler((error, request, reply) => {
    const apiError = reportError(error, request.log);
    return reply.code(errorStatuses[apiError.code]).send(apiError.toJSON());
  });
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'The route was not found');
  });

  // No response depends on cookies, so a page on another origin may embed photos.
  server.register(helmet, { crossOriginResourcePolicy: { policy: 'cross-origin' } });
  return server;
}
