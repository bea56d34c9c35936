/** A refused import. `code` is a key of `importErrors`, and `details` fills its placeholders. */
export class ImportError extends Error {
  constructor(code, details = {}) {
    super(`Import failed with code "${code}"`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}
