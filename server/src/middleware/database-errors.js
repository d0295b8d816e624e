// Recognises the database failures that are no fault of the request, and that a retry can outlast.
import pg from 'pg';
import { ApiError } from '../errors.js';

/** query_canceled, lock_not_available and deadlock_detected. Each rolls the transaction back. */
const TIMEOUT_SQL_STATE = /^(57014|55P03|40P01)$/;
/** Connection, authorisation, missing database, resources, shutdown, I/O and idle timeout. */
const UNAVAILABLE_SQL_STATE = /^(08|28|3D|53|57P|58|25P03)/;
const NETWORK_ERROR_CODE =
  /^(ECONN(REFUSED|RESET|ABORTED)|E(HOST|NET)UNREACH|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/;
/** pg and pg-pool give their own connection errors no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Cannot use a pool after)|is not queryable$/;

function isUnavailable(error) {
  return error instanceof pg.DatabaseError
    ? error.severity === 'FATAL' || UNAVAILABLE_SQL_STATE.test(error.code)
    : error.syscall === 'connect' ||
        NETWORK_ERROR_CODE.test(error.code) ||
        CONNECTION_ERROR_MESSAGE.test(error.message);
}

/** Returns the 503 for `error`, or undefined when it is not such a failure. */
export function convertDatabaseError(error) {
  if (TIMEOUT_SQL_STATE.test(error.code)) {
    return new ApiError(
      503,
      'database_timeout',
      'a statement or lock wait timed out, and its transaction was rolled back',
    );
  }
  return isUnavailable(error)
    ? new ApiError(503, 'database_unavailable', 'the database does not answer')
    : undefined;
}
