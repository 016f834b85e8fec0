import type { FastifyInstance } from 'fastify';
import { closeApp, createApp, createWorkerApp } from './app.ts';
import type { Configuration } from './configuration.ts';
import { createMetricsServer } from './http/metrics-server.ts';
import { startJobRunner } from './infrastructure/job-runner.ts';
import type { Logger } from './infrastructure/logger.ts';
import { jobs } from './jobs.ts';
import { prepareDatabase } from './prepare-database.ts';
import { createProductionDependencies } from './production-dependencies.ts';

export interface Services {
  logger: Logger;
  /** Waits for running requests and jobs. */
  stop(): Promise<void>;
}

async function startListening(server: FastifyInstance, host: string, port: number): Promise<void> {
  try {
    await server.listen({ host, port });
  } catch (error) {
    throw new Error(`Listening on port ${port} failed`, { cause: error });
  }
}

/** Starts what `PROCESS_ROLE` names: the API, the job runner, or both. */
export async function startServices(configuration: Configuration): Promise<Services> {
  const { PROCESS_ROLE, DATABASE_URL, TRUSTED_PROXIES, HOST, PORT, METRICS_HOST, METRICS_PORT } = configuration;
  const dependencies = createProductionDependencies(configuration);
  const app = PROCESS_ROLE === 'worker' ? createWorkerApp(dependencies) : createApp(dependencies, TRUSTED_PROXIES);
  const { logger } = dependencies;
  await prepareDatabase(app.context);

  const jobRunner = PROCESS_ROLE === 'api' ? undefined : startJobRunner(app.context, jobs, DATABASE_URL);

  let metricsServer: FastifyInstance | undefined;
  if (METRICS_PORT) {
    metricsServer = createMetricsServer(app.server, app.context);
    await startListening(metricsServer, METRICS_HOST, METRICS_PORT);
  }
  await startListening(app.server, HOST, PORT);

  return {
    logger,
    async stop() {
      await Promise.all([app.server.close(), jobRunner?.stop(), metricsServer?.close()]);
      await closeApp(app);
    },
  };
}
