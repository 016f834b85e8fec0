import { setTimeout } from 'node:timers/promises';
import { readConfiguration } from './configuration.ts';
import { formatErrorChain } from './infrastructure/error-chain.ts';
import type { Logger } from './infrastructure/logger.ts';
import { flushErrorReports, startMonitoring } from './infrastructure/monitoring.ts';
import { startServices, type Services } from './start-services.ts';

const DRAIN_TIMEOUT_MS = 25_000;

async function startOrExit(): Promise<Services> {
  try {
    const configuration = readConfiguration();
    startMonitoring(configuration.SENTRY_DSN);
    return await startServices(configuration);
  } catch (error) {
    console.error(`The server cannot start. ${formatErrorChain(error)}`);
    process.exit(1);
  }
}

async function exitWithFailure(logger: Logger, message: string, error?: Error): Promise<never> {
  logger.fatal({ err: error }, message);
  await flushErrorReports();
  process.exit(1);
}

/** The listeners stay, because npm repeats a signal that its whole process group received. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

const { logger, stop } = await startOrExit();
process.on('uncaughtException', (error) => exitWithFailure(logger, 'Uncaught exception', error));

await waitForStopSignal();
logger.info('Draining');
void setTimeout(DRAIN_TIMEOUT_MS).then(() => exitWithFailure(logger, 'Draining timed out'));
await stop();
await flushErrorReports();
process.exit(0);
