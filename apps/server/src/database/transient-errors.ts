import pg from "pg";

/**
 * SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, statement_timeout), and the codes
 * of a read-only standby and of lock_timeout.
 */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57|25006|55P03)/;
/** pg and pg-pool give their connection errors no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;
const SOCKET_SYSCALLS: unknown[] = ["getaddrinfo", "connect", "read", "write"];

/** A migration has changed the result columns of a statement that the connection had prepared. */
export function isStaleStatementError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.routine === "RevalidateCachedQuery";
}

/** Whether the database was unreachable or busy, so that the same statements can succeed later. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === "FATAL" || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? "") || isStaleStatementError(error)
    );
  }
  // Node reports one error for each address of a host name.
  if (error instanceof AggregateError) {
    return error.errors.some(isTransientDatabaseError);
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return "syscall" in error ? SOCKET_SYSCALLS.includes(error.syscall) : CONNECTION_MESSAGE_PATTERN.test(error.message);
}
