import { MAX_CATEGORY_NAME_LENGTH, MAX_ITEM_NAME_LENGTH } from '../../domain/limits';
import { splitQuantity } from '../../domain/quantityText';
import { looksLikeHeading, removeTrailingColon } from '../headingText';
import { splitListMarker } from '../itemText';
import { findLabelKind } from '../vocabulary';
import { findFrontMatterEnd } from './markdownBlocks';

const HASH_HEADING_PATTERN = /^(#{1,6})(?![#\d])/;
const DECORATED_HEADING_PATTERN = /^(?:[=-]{2,}|—|\*{3,} ).*(?:[=-]{2}|—| \*{3,20})$/;
const DECORATION_PATTERN = /^[#=*—\s-]+|[#=*—\s-]{1,80}$/g;
const BOLD_LINE_PATTERN = /^(?:\*{1,2}[^*]+\*{1,2}|__[^_]+__):?$/;
const REMARK_PATTERN = /^(?:>|<!--|!\[|\/\/)/;
const MIN_SENTENCE_WORD_COUNT = 6;

// Markdown's headings have the levels 1 to 6, and the other kinds nest below them.
const DECORATED_LEVEL = 7;
const LABEL_LEVEL = 8;
const PARENT_BULLET_LEVEL = 9;

function isListLine(line) {
  return Boolean(line?.hasMarker || line?.table);
}

function startsBlock(line, nextLine) {
  return line.startsParagraph && nextLine?.startsParagraph === false;
}

/** True for a usual category with no heading style at all, such as "Kitchen". */
function isPlainCategory({ source, text }) {
  return (
    source === text &&
    text !== text.toUpperCase() &&
    !text.endsWith(':') &&
    findLabelKind(text) === 'category'
  );
}

function describeDocument(lines) {
  const parentFlags = lines.flatMap((line, index) =>
    line.hasMarker && line.indent === 0 ? [lines[index + 1]?.indent > 0] : [],
  );
  return {
    frontMatterEnd: findFrontMatterEnd(lines),
    // Ticks alone do not count: a plain list often marks only what is packed.
    hasMarkedItems: lines.some((line) => isListLine(line) && (line.status ?? 'open') === 'open'),
    isMostlyUnmarked: lines.filter(isListLine).length < lines.length / 2,
    hasPlainHeadings: lines.some(
      (line, index) => startsBlock(line, lines[index + 1]) && isPlainCategory(line),
    ),
    isOutline: parentFlags.length > 1 && parentFlags.every(Boolean),
  };
}

function isSentence({ text, markup }) {
  if (text.length > MAX_ITEM_NAME_LENGTH) return true;
  return /[.!?:*_]$/.test(markup) && text.split(' ').length >= MIN_SENTENCE_WORD_COUNT;
}

function getExplicitHeadingLevel(line, nextLine) {
  const hashes = HASH_HEADING_PATTERN.exec(line.source)?.[1];
  if (hashes) return hashes.length;
  const isShort = line.source.length <= 2 * MAX_CATEGORY_NAME_LENGTH;
  if (isShort && DECORATED_HEADING_PATTERN.test(line.source)) return DECORATED_LEVEL;
  const isUnderlined = /^[=-]+$/.test(nextLine?.source ?? '') && !nextLine.startsParagraph;
  if (!isUnderlined || line.hasMarker || !line.startsParagraph) return null;
  return nextLine.source.startsWith('=') ? 1 : 2;
}

function hasLabelStyle({ text, markup }) {
  return text.endsWith(':') || BOLD_LINE_PATTERN.test(markup);
}

function isParentBullet(line, nextLine, { isOutline }) {
  if (!nextLine || nextLine.indent <= line.indent) return false;
  if (line.text.endsWith(':') || looksLikeHeading(line.text, nextLine.text)) return true;
  return line.status === null && nextLine.hasMarker && (isOutline || hasLabelStyle(line));
}

/** A plain line above bullets heads them, unless it continues a list of plain items. */
function headsBullets(line, previousLine, nextLine, { hasMarkedItems, isMostlyUnmarked }) {
  const followsPlainItem =
    !line.startsParagraph && previousLine?.kind === 'item' && !previousLine.hasMarker;
  return hasMarkedItems && isListLine(nextLine) && !(isMostlyUnmarked && followsPlainItem);
}

function isLabel(line, previousLine, nextLine, documentTraits) {
  if (hasLabelStyle(line)) return true;
  if (!nextLine || line.text.length > MAX_CATEGORY_NAME_LENGTH) return false;
  if (splitQuantity(line.text).quantity > 1) return false;
  if (nextLine.indent > line.indent + 1) return true;
  if (headsBullets(line, previousLine, nextLine, documentTraits)) return true;
  if (documentTraits.hasPlainHeadings && startsBlock(line, nextLine)) return true;
  if (!line.startsParagraph) return false;
  return looksLikeHeading(line.text, nextLine.text) || findLabelKind(line.text) === 'noCategory';
}

function createHeading(line, level) {
  const { text } = splitListMarker(line.text.replace(DECORATION_PATTERN, ''));
  return { kind: 'heading', level, text: removeTrailingColon(text) };
}

function classifyLine(line, previousLine, nextLine, documentTraits) {
  if (line.table) return { kind: 'table' };
  if (line.text === '' || line.text === '>') return { kind: 'blank' };
  if (line.rowNumber < documentTraits.frontMatterEnd) return { kind: 'prose' };
  if (REMARK_PATTERN.test(line.source)) return { kind: 'prose' };
  const level = getExplicitHeadingLevel(line, nextLine);
  if (level) return createHeading(line, level);
  if (line.hasMarker) {
    return isParentBullet(line, nextLine, documentTraits)
      ? { ...createHeading(line, PARENT_BULLET_LEVEL + line.indent), isParentBullet: true }
      : { kind: 'item' };
  }
  const isBelowBullet = previousLine?.kind === 'item' && previousLine.hasMarker;
  if (isBelowBullet && line.indent > previousLine.indent + 1) return { kind: 'note' };
  if (previousLine?.kind === 'note' && line.indent >= previousLine.indent) return { kind: 'note' };
  if (documentTraits.hasMarkedItems && isSentence(line)) return { kind: 'prose' };
  if (isLabel(line, previousLine, nextLine, documentTraits))
    return createHeading(line, LABEL_LEVEL);
  const endsParagraph = !nextLine || nextLine.startsParagraph;
  const standsAlone = endsParagraph && (line.startsParagraph || previousLine?.kind === 'heading');
  return { kind: 'item', isDoubtful: documentTraits.hasMarkedItems && standsAlone };
}

/**
 * Gives each line a `kind`: 'heading' (with a `level`), 'item', 'note' (of the item above),
 * 'table' or 'prose'. Lines without text are removed.
 */
export function classifyLines(lines) {
  const documentTraits = describeDocument(lines);
  const classifiedLines = [];
  lines.forEach((line, index) => {
    const role = classifyLine(line, classifiedLines.at(-1), lines[index + 1], documentTraits);
    if (role.kind !== 'blank') classifiedLines.push({ ...line, ...role });
  });
  return classifiedLines;
}
