import { findLabelKind } from './vocabulary';

// Shorter words in capitals are mostly abbreviations, such as "GPS".
const MIN_CAPITALS_LENGTH = 4;

function isInCapitals(text) {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

/** True if `text` is a usual category, or is in capitals while `nextText` is not. */
export function looksLikeHeading(text, nextText) {
  return (
    findLabelKind(text) === 'category' ||
    (text.length >= MIN_CAPITALS_LENGTH &&
      !/\d/.test(text) &&
      isInCapitals(text) &&
      !isInCapitals(nextText))
  );
}

export function removeTrailingColon(text) {
  return text.replace(/:$/, '').trim();
}
