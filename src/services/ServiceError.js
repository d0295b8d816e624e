/** A failure of a device service. The app translates `code`; `message` is for developers. */
export class ServiceError extends Error {
  constructor(code, message, cause) {
    super(message, { cause });
    this.code = code;
  }
}
