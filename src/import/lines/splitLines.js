import { splitListMarker } from '../itemText';
import { assertRowCount } from '../sizeLimits';
import { stripInlineMarkup } from './inlineMarkup';

const TAB_WIDTH = 4;
const RULE_PATTERN = /^[-=_*~—─ ]{3,}$/;

function parseLine(sourceLine, rowNumber, previousLine) {
  const source = sourceLine.trim().replace(/\s+/g, ' ');
  const isRule = RULE_PATTERN.test(source);
  const { text: markup, hasMarker, status } = splitListMarker(isRule ? '' : source);
  return {
    rowNumber,
    source,
    markup,
    ...stripInlineMarkup(markup),
    indent: /^\s*/.exec(sourceLine)[0].replace(/\t/g, ' '.repeat(TAB_WIDTH)).length,
    startsParagraph: previousLine?.rowNumber !== rowNumber - 1 || previousLine.isRule,
    isRule,
    hasMarker,
    status: status ?? (/^~~.+~~$/.test(markup) ? 'packed' : null),
  };
}

/**
 * Returns the non-blank lines of `text`. A line's `source` is as typed, its `markup` lacks the
 * list marker, and its `text` also lacks inline formatting.
 */
export function splitLines(text) {
  const lines = [];
  text.split('\n').forEach((sourceLine, index) => {
    if (sourceLine.trim() === '') return;
    lines.push(parseLine(sourceLine, index + 1, lines.at(-1)));
    assertRowCount(lines.length);
  });
  return lines;
}
