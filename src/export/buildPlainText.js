import { splitQuantity } from '../domain/quantityText';
import { listSections } from './groups';

function buildItemLine({ name, quantity, note }) {
  // "1× 2 duvets" keeps a number in the name from being read as the quantity.
  const showsQuantity = quantity > 1 || splitQuantity(name).name !== name;
  const quantityText = showsQuantity ? `${quantity}× ` : '';
  const noteText = note ? ` — ${note.replace(/\s+/g, ' ')}` : '';
  return `☐ ${quantityText}${name}${noteText}`;
}

function buildSectionText({ heading, items }) {
  return [...(heading ? [`${heading}:`] : []), ...items.map(buildItemLine)].join('\n');
}

/** Returns the items of `exportedLists`, the missing ones, as a message that also imports. */
export function buildPlainText({ exportedLists, t }) {
  return exportedLists
    .flatMap((list) => {
      const sectionTexts = listSections(list, t).map(buildSectionText);
      const title = `— ${t('exportFile.missingTitle')}: ${list.name} —`;
      return sectionTexts.length > 0 ? [title, ...sectionTexts] : [];
    })
    .join('\n\n');
}
