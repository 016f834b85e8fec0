import type { FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyRequest {
    /** The contract's name for the route, such as `leases.sign`, once the API handler has matched it. */
    procedureName: string | null;
  }
}

/** Returns one of a fixed set of names, so that it is safe in a log line and as a metric label. */
export function getRouteName(request: FastifyRequest): string {
  return request.procedureName ?? request.routeOptions.url ?? 'unknown';
}
