import { ORPCError } from '@orpc/server';
import type { ErrorCode } from '@rental/contract';

/** An error that the client receives. The phone maps `code` to the user's words; `message` is for developers. */
export class ApiError extends ORPCError<ErrorCode, unknown> {
  constructor(code: ErrorCode, message: string, options: { data?: unknown; cause?: unknown } = {}) {
    super(code, { message, ...options });
  }
}

/** Queries filter by the caller's access, so a record that the caller may not read gets this same 404. */
export function requireFound<Record>(record: Record | undefined, recordName: string, id: string | number): Record {
  if (record === undefined) {
    throw new ApiError('NOT_FOUND', `${recordName} ${id} was not found`);
  }
  return record;
}
