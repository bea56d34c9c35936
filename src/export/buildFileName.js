import { MAX_LIST_NAME_LENGTH } from '../domain/limits';
import { truncateText } from '../domain/text';

const FALLBACK_NAME = 'Roadstow';
const WORD_PATTERN = /[\p{L}\p{Nd}_]+/gu;

/** Returns "list-name_YYYY-MM-DD.ext". Of `name`, only letters, digits, "-" and "_" remain. */
export function buildFileName({ name, date, extension }) {
  const words = truncateText(name.normalize('NFC'), MAX_LIST_NAME_LENGTH).match(WORD_PATTERN);
  return `${words?.join('-') ?? FALLBACK_NAME}_${date}.${extension}`;
}
