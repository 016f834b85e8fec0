import { fastify, type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { AppContext } from '../infrastructure/context.ts';
import { getRouteName } from './route-name.ts';

const JOB_COUNTS_QUERY = `
  SELECT count(*) FILTER (WHERE locked_at IS NOT NULL) AS running,
    count(*) FILTER (WHERE locked_at IS NULL AND attempts = 0 AND run_at <= now()) AS due,
    count(*) FILTER (WHERE locked_at IS NULL AND attempts BETWEEN 1 AND max_attempts - 1) AS retrying,
    count(*) FILTER (WHERE locked_at IS NULL AND attempts >= max_attempts) AS failed
  FROM graphile_worker.jobs`;

function collectRequestMetrics(registry: Registry, server: FastifyInstance): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time from the start of a request to the end of its response',
    labelNames: ['route', 'status'],
    registers: [registry],
  });
  server.addHook('onResponse', (request, reply, done) => {
    durations.observe({ route: getRouteName(request), status: reply.statusCode }, reply.elapsedTime / 1000);
    done();
  });
}

function collectDatabaseMetrics(registry: Registry, { pool, logger }: AppContext): void {
  new Gauge({
    name: 'database_pool_waiting_queries',
    help: 'Queries of requests that wait for a free connection',
    registers: [registry],
    collect() {
      this.set(pool.waitingCount);
    },
  });
  new Gauge({
    name: 'queue_jobs',
    help: 'Jobs in the shared queue',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      this.reset();
      try {
        const { rows } = await pool.query<Record<string, number>>(JOB_COUNTS_QUERY);
        for (const [state, jobCount] of rows.flatMap(Object.entries<number>)) {
          this.set({ state }, jobCount);
        }
      } catch (error) {
        // The other metrics matter most while the database is down.
        logger.warn({ err: error }, 'Counting jobs failed');
      }
    },
  });
}

/** Returns a separate server for Prometheus. Call it before `observedServer` listens. */
export function createMetricsServer(observedServer: FastifyInstance, context: AppContext): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  collectRequestMetrics(registry, observedServer);
  collectDatabaseMetrics(registry, context);
  return fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
