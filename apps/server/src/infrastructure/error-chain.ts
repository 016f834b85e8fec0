/** Joins the messages of `error` and its causes, for an operator's terminal. The text is not safe for logs. */
export function formatErrorChain(error: unknown): string {
  if (error instanceof AggregateError) {
    return error.errors.map(formatErrorChain).join(', ');
  }
  if (error instanceof Error) {
    return error.cause ? `${error.message}: ${formatErrorChain(error.cause)}` : error.message;
  }
  return String(error);
}
