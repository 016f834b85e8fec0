// Connection failure, read-only server, refused login, missing database, deadlock, exhausted resources,
// connections not allowed, shutdown, and I/O failure.
const POSTGRES_OUTAGE_CODE = /^(?:08...|25006|28...|3D000|40P01|53...|55000|57...|58...)$/;
// pg gives these errors no code.
const PG_CONNECTION_MESSAGE =
  /^(?:Connection terminated|timeout exceeded when trying to connect|timeout expired|Client .* is not queryable)/;

/** Tells a failure of the database, the network or the disk, which a later attempt can survive, from a fault. */
export function isOutage(error: unknown): boolean {
  if (error instanceof AggregateError) {
    return error.errors.some(isOutage);
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const hasOutageCode = 'code' in error && POSTGRES_OUTAGE_CODE.test(String(error.code));
  return hasOutageCode || 'syscall' in error || PG_CONNECTION_MESSAGE.test(error.message);
}
