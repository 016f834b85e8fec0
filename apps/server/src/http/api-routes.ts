import { SmartCoercionHandlerPlugin } from '@orpc/json-schema';
import { OpenAPIGenerator } from '@orpc/openapi';
import { OpenAPIHandler } from '@orpc/openapi/fastify';
import { API_PREFIX, contract, errorStatuses } from '@rental/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext, RequestContext } from '../infrastructure/context.ts';
import { router } from '../router.ts';
import { reportError } from './report-error.ts';

function generateOpenApiDocument(): Promise<object> {
  return new OpenAPIGenerator().generate(contract, {
    errorStatuses,
    base: {
      info: { title: 'Rental Companion', version: '1' },
      servers: [{ url: API_PREFIX }],
      security: [{ accessToken: [] }],
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
}

export async function registerApiRoutes(server: FastifyInstance, context: AppContext): Promise<void> {
  const handler = new OpenAPIHandler<RequestContext & { request: FastifyRequest }>(router, {
    errorStatuses,
    plugins: [new SmartCoercionHandlerPlugin()],
    clientInterceptors: [
      ({ next, path, context: { request } }) => {
        request.procedureName = path.join('.');
        return next();
      },
    ],
    interceptors: [
      ({ next, context: { logger } }) => next().catch((error: unknown) => Promise.reject(reportError(error, logger))),
    ],
  });

  server.all(`${API_PREFIX}/*`, async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const { matched } = await handler.handle(request, reply, {
      prefix: API_PREFIX,
      context: {
        ...context,
        request,
        logger: request.log,
        ipAddress: request.ip,
        accessToken: request.headers.authorization?.replace(/^Bearer /i, ''),
      },
    });
    return matched ? reply : reply.callNotFound();
  });

  let openApiDocument: Promise<object> | undefined;
  server.get('/openapi.json', () => (openApiDocument ??= generateOpenApiDocument()));
}
