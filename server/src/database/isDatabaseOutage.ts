import pg from 'pg';

/** Connection exception, insufficient resources, operator intervention, and a read-only standby. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|25006)/;
/** pg passes on the errors of its socket unchanged, such as `connect ECONNREFUSED`. */
const SOCKET_ERROR_PATTERN = /^(connect|getaddrinfo|read|write) E[A-Z]/;
/** The connection errors of pg itself have no code. */
const DRIVER_ERROR_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

/** Whether `error` means that PostgreSQL is unavailable, and not that one statement is wrong. */
export function isDatabaseOutage(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return OUTAGE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  // A host name with several addresses gives one error for each.
  if (error instanceof AggregateError) {
    return error.errors.some(isDatabaseOutage);
  }
  return (
    error instanceof Error &&
    (SOCKET_ERROR_PATTERN.test(error.message) || DRIVER_ERROR_PATTERN.test(error.message))
  );
}
