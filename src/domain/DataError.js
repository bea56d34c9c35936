/** A failure with a message for the user: the translation `errors.<code>`, filled with `details`. */
export class DataError extends Error {
  constructor(code, { cause, ...details } = {}) {
    super(`Data operation failed with code "${code}"`, { cause });
    this.name = 'DataError';
    this.code = code;
    this.details = details;
  }
}
