import { createWarningEntry, getCategoryName, joinNotes } from '../entries';
import { parseItemText } from '../itemText';
import { assertItemCount } from '../sizeLimits';
import { findLabelKind } from '../vocabulary';
import { classifyLines } from './classifyLines';
import { mergeTableLines } from './markdownBlocks';
import { splitLines } from './splitLines';

const ENUMERATION_SEPARATOR_PATTERN = /[,;] (?![^()]{0,80}\))/;
const LABELLED_TEXT_PATTERN = /^([^:]+): (.+)$/;

/** Returns the first heading if it is the only one of level 1 and others follow it. */
function findTitle(lines) {
  const [firstHeading, ...otherHeadings] = lines.filter((line) => line.kind === 'heading');
  const isTitle =
    otherHeadings.length > 0 &&
    firstHeading.level === 1 &&
    otherHeadings.every((heading) => heading.level > 1);
  return isTitle ? firstHeading : null;
}

function endsSection(line, heading) {
  if (line.kind === 'heading') return line.level <= heading.level;
  return Boolean(heading.isParentBullet) && line.indent <= heading.indent;
}

/** Gives each line its `categoryName` and `notes`, and each heading its `hasItems`. */
function resolveSections(classifiedLines) {
  const lines = classifiedLines.map((line) => ({ ...line, notes: [] }));
  const title = findTitle(lines);
  const openHeadings = [];
  let itemLine;
  for (const line of lines) {
    while (openHeadings.length > 0 && endsSection(line, openHeadings.at(-1))) openHeadings.pop();
    if (line.kind === 'heading') openHeadings.push(line);
    if (line.kind === 'note') itemLine.notes.push(joinNotes([line.text, ...line.webAddresses]));
    if (line.kind !== 'item' && line.kind !== 'table') continue;
    const heading = openHeadings.at(-1);
    const isCategory = heading && heading !== title && getCategoryName(heading.text.split(':')[0]);
    line.categoryName = isCategory ? heading.text : null;
    for (const openHeading of openHeadings) openHeading.hasItems = true;
    itemLine = line;
  }
  return lines;
}

/** Splits "Kitchen: plates, cups", or a one-line "plates, cups, forks", into one line per item. */
function splitEnumeration(line, isOnlyLine) {
  const [, label, labelledText] = LABELLED_TEXT_PATTERN.exec(line.text) ?? [];
  const hasCategory = Boolean(label) && findLabelKind(label) === 'category';
  if (!hasCategory && (!isOnlyLine || line.hasMarker)) return [line];
  const texts = (hasCategory ? labelledText : line.text).split(ENUMERATION_SEPARATOR_PATTERN);
  if (texts.length < (hasCategory ? 2 : 3)) return [line];
  assertItemCount(texts.length);
  const categoryName = hasCategory ? label.trim() : null;
  return texts.filter((text) => text.trim()).map((text) => ({ ...line, text, categoryName }));
}

function createItemEntry(line) {
  const { rowNumber, text, categoryName, status, notes, webAddresses, isDoubtful } = line;
  const parsedText = parseItemText(text);
  const note = joinNotes([parsedText.note, ...notes, ...webAddresses]);
  const item = { ...parsedText, categoryName, status: status ?? 'open', note, storageLocation: '' };
  return { rowNumber, item, warnings: isDoubtful ? [{ code: 'unmarkedLine', value: text }] : [] };
}

/** True for a first line such as "Summer 2027" that stands apart from the heading below it. */
function isPlainTitle(line, nextLine) {
  if (line.kind !== 'item' || line.hasMarker) return false;
  return nextLine?.kind === 'heading' && nextLine.startsParagraph;
}

function createBlocks(line, index, lines) {
  if (line.kind === 'prose' || (index === 0 && isPlainTitle(line, lines[1]))) {
    return [createWarningEntry(line.rowNumber, 'skippedText', line.text)];
  }
  if (line.kind === 'heading' && !line.hasItems && line.text) {
    return [createWarningEntry(line.rowNumber, 'emptyCategory', line.text)];
  }
  if (line.kind === 'table') return [{ ...line.table, categoryName: line.categoryName }];
  return line.kind === 'item'
    ? splitEnumeration(line, lines.length === 1).map(createItemEntry)
    : [];
}

/** Reads a plain-text or Markdown list. Returns blocks (see entries.js). */
export function readLines(text) {
  return resolveSections(classifyLines(mergeTableLines(splitLines(text)))).flatMap(createBlocks);
}
