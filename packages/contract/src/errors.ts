import { ORPCError } from '@orpc/client';
import * as accounts from './accounts.ts';
import * as applications from './applications.ts';
import * as conversations from './conversations.ts';
import * as documents from './documents.ts';
import * as imports from './imports.ts';
import * as inspections from './inspections.ts';
import * as leases from './leases.ts';
import * as moderation from './moderation.ts';
import * as profiles from './profiles.ts';
import * as tenancies from './tenancies.ts';
import * as verifications from './verifications.ts';
import * as viewings from './viewings.ts';

/** The HTTP status of each error code. */
export const errorStatuses = {
  BAD_REQUEST: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  ALREADY_SAVED: 409,
  INVALID_STATE: 409,
  PAYLOAD_TOO_LARGE: 413,
  INTERNAL_SERVER_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  ...accounts.errorStatuses,
  ...applications.errorStatuses,
  ...conversations.errorStatuses,
  ...documents.errorStatuses,
  ...imports.errorStatuses,
  ...inspections.errorStatuses,
  ...leases.errorStatuses,
  ...moderation.errorStatuses,
  ...profiles.errorStatuses,
  ...tenancies.errorStatuses,
  ...verifications.errorStatuses,
  ...viewings.errorStatuses,
};

export type ErrorCode = keyof typeof errorStatuses;

/** Returns the code of an error that the API reported, and undefined for any other error. */
export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof ORPCError && error.code in errorStatuses ? error.code : undefined;
}
