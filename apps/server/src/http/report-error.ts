import { ORPCError } from '@orpc/server';
import { InvalidTransitionError } from '@rental/domain/values';
import type { FastifyBaseLogger } from 'fastify';
import { ApiError } from '../infrastructure/api-error.ts';
import { hasErrorCode } from '../infrastructure/error-code.ts';
import { isOutage } from '../infrastructure/outage.ts';

const UNIQUE_VIOLATION = '23505';

function isClientError(error: unknown): error is Error {
  return error instanceof Error && 'statusCode' in error && Number(error.statusCode) < 500;
}

function convertError(error: unknown): ApiError {
  if (error instanceof ORPCError) {
    return error;
  }
  if (error instanceof InvalidTransitionError) {
    return new ApiError('INVALID_STATE', error.message);
  }
  if (hasErrorCode(error, UNIQUE_VIOLATION)) {
    return new ApiError('INVALID_STATE', 'The request conflicts with an existing record');
  }
  if (hasErrorCode(error, 'FST_ERR_CTP_BODY_TOO_LARGE')) {
    return new ApiError('PAYLOAD_TOO_LARGE', 'A JSON body may have at most 1 MB');
  }
  if (isClientError(error)) {
    return new ApiError('BAD_REQUEST', error.message);
  }
  if (isOutage(error)) {
    return new ApiError('SERVICE_UNAVAILABLE', 'The database or the file store is unavailable', { cause: error });
  }
  return new ApiError('INTERNAL_SERVER_ERROR', 'Internal server error', { cause: error });
}

/** Returns the error that the client may see, and logs it if the server is at fault. */
export function reportError(error: unknown, logger: FastifyBaseLogger): ApiError {
  const apiError = convertError(error);
  if (apiError.code === 'INTERNAL_SERVER_ERROR' || apiError.code === 'SERVICE_UNAVAILABLE') {
    logger.error({ err: error }, 'Request failed');
  }
  return apiError;
}
