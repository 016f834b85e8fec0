import type { FastifyBaseLogger } from 'fastify';
import { Logger as JobLogger } from 'graphile-worker';
import { pino, stdSerializers, type LevelWithSilent } from 'pino';

export type Logger = FastifyBaseLogger;

/** Logs neither query strings, which hold URL signatures, nor error details, which can quote a row. */
export function createLogger(level: LevelWithSilent): Logger {
  return pino({
    level,
    serializers: {
      req: (request: { method: string; url: string }) => ({ method: request.method, path: request.url.split('?')[0] }),
      err: (error: Error) => ({ stack: stdSerializers.err(error).stack }),
    },
  });
}

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message)));
}
