import type { ErrorCode } from '@rental/contract';

/** A refusal of the user's file, as opposed to a fault of the server. */
export class MediaError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
