const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function serializeValue(value) {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return value.markup ?? String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that returns `{ markup }`. It escapes each value except another `{ markup }`,
 * joins arrays, and omits null, undefined and false.
 */
export function html(literals, ...values) {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index]));
  return { markup: parts.join('') };
}
