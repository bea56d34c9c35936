import { DataError } from '../domain/DataError';
import { ImportError } from '../import/ImportError';

/** Returns the sentence that the user sees for `error`. */
export function describeError(error, t) {
  if (error instanceof DataError) return t(`errors.${error.code}`, error.details);
  if (error instanceof ImportError) return t(`importErrors.${error.code}`, error.details);
  return t('errors.unexpected');
}
