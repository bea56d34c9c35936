import { splitQuantity } from '../domain/quantityText';
import { findStatus } from './vocabulary';
import { splitWeight } from './weightText';

const BULLET_PATTERN =
  /^(?:[•◦▪▫‣⁃·●○■◆►▶➢➤→\uf0a7\uf0b7]\ufe0f?|(?:[*+o–—]|--?>?)(?=\s|$)|[–-](?![\d-])|\*(?=[^*]+$))\s*/;
const NUMBERING_PATTERN = /^(?:\(?\d{1,4}\)|\d{1,4}\.(?!\d)|(?:\d{1,2}\.){2,4}\s|[a-z]\)\s)\s*/;
const TICK_BOX_PATTERN = /^(?:[[(] ?([x✓✔]?) ?[\])](?!\()|([☐□▢◻⬜✓✔√☑☒✅❌]|🔲)\ufe0f?|(x)\s)\s*/i;
const NOTE_SEPARATOR = ' — ';

/**
 * Removes a leading bullet, number and tick box. Returns `{ text, hasMarker, status }`, where
 * `status` is null without a tick box.
 */
export function splitListMarker(markedText) {
  const boxedText = markedText.replace(BULLET_PATTERN, '').replace(NUMBERING_PATTERN, '');
  const [tickBox = '', ...ticks] = TICK_BOX_PATTERN.exec(boxedText) ?? [];
  const text = boxedText.slice(tickBox.length);
  const status = tickBox ? (findStatus(ticks.join('')) ?? 'open') : null;
  return { text, hasMarker: text !== markedText, status };
}

/** Splits "2x Topper (3,5 kg) — washed" into `{ name, quantity, weightGrams, note }`. */
export function parseItemText(text) {
  const [title, ...remarks] = text.split(NOTE_SEPARATOR);
  const hasNote = remarks.length > 0 && !isAmountOf(title, text);
  const note = hasNote ? remarks.join(NOTE_SEPARATOR).trim() : '';
  return { ...splitAmounts(hasNote ? title : text), note };
}

/** True if all that follows `title` in `text` is a quantity or a weight. */
function isAmountOf(title, text) {
  return splitAmounts(text).name === splitAmounts(title).name;
}

// The weight can stand on either side of a trailing quantity.
function splitAmounts(text) {
  const outerWeight = splitWeight(text);
  const { name, quantity } = splitQuantity(outerWeight.name);
  return outerWeight.weightGrams === null
    ? { ...splitWeight(name), quantity }
    : { name, quantity, weightGrams: outerWeight.weightGrams };
}
