import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../infrastructure/context.ts';

// Probes arrive every few seconds, and would fill the log.
const PROBE_OPTIONS = { logLevel: 'silent' } as const;

export async function registerHealthRoutes(server: FastifyInstance, { pool }: AppContext): Promise<void> {
  server.get('/health', PROBE_OPTIONS, () => ({ status: 'ok' }));

  // Most routes work without mail and files, so an outage of those must not take every process out of service.
  server.get('/ready', PROBE_OPTIONS, async () => {
    await pool.query('SELECT');
    return { status: 'ok' };
  });
}
