/** A violated business rule. The app translates `code`; `message` is for developers. */
export class RuleError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** A value that is malformed or out of range, whatever the stored state. */
export class InputError extends RuleError {}
