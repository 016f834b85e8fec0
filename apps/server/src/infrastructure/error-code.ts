/** Tests the `code` of an error from Node, PostgreSQL or Fastify. */
export function hasErrorCode(error: unknown, code: string): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}
