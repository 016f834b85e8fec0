import type { FastifyBaseLogger } from 'fastify';
import { Logger as JobLogger } from 'graphile-worker';
import { levels, pino, type Level } from 'pino';

export type Logger = FastifyBaseLogger;

// What Node, PostgreSQL and SMTP errors say about a failure without quoting a value.
const ERROR_FIELDS = ['name', 'code', 'syscall', 'address', 'port', 'table', 'column', 'constraint', 'responseCode'];
const JOB_FIELDS = ['id', 'task_identifier', 'attempts'];

function pickFields(source: object, fieldNames: string[]): object {
  return Object.fromEntries(fieldNames.map((name) => [name, Reflect.get(source, name)]));
}

/** Leaves out the message, in which PostgreSQL, mail servers and parsers quote the values that they refused. */
function serializeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) {
    return undefined;
  }
  return {
    ...pickFields(error, ERROR_FIELDS),
    frames: error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm),
    cause: serializeError(error.cause),
  };
}

/** Calls `onError` with the message and the `err` field of each line at level error or above. */
export function createLogger(level: Level, onError?: (message: string, error: unknown) => void): Logger {
  return pino({
    level,
    serializers: {
      err: serializeError,
      job: (job: object) => pickFields(job, JOB_FIELDS),
      // Fastify's own warnings can hold a request or quote its URL.
      req: (request: object) => pickFields(request, ['method']),
      msg: (message: unknown) => String(message).replace(/\?\S+/g, ''),
    },
    hooks: {
      logMethod(logArguments, writeLine, levelNumber) {
        if (['error', 'fatal'].includes(levels.labels[levelNumber] ?? '')) {
          const [fields, message] = logArguments;
          onError?.(message ?? 'Error', Object(fields).err);
        }
        writeLine.apply(this, logArguments);
      },
    },
  });
}

/** graphile-worker's text for a failure quotes the error's message, so a fixed text replaces it. */
export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(() => (level, message, { job, error, fatalError } = {}) => {
    if (level === 'error') {
      logger.error({ job, err: error ?? fatalError }, job ? 'Job failed' : 'Job runner failed');
    } else {
      logger.debug(message);
    }
  });
}
