/** A refusal with an explicit HTTP status. Business rules throw the domain's `RuleError` instead. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class NotFoundError extends ApiError {
  constructor(recordType, id) {
    super(404, 'not_found', `${recordType} (${id}) does not exist`, {
      recordType,
      id,
    });
  }
}

/** A startup failure whose message is complete without a stack trace. */
export class StartupError extends Error {}

/** Returns `record`, or throws `NotFoundError` when the lookup found nothing. */
export function requireRecord(record, recordType, id) {
  if (!record) {
    throw new NotFoundError(recordType, id);
  }
  return record;
}
