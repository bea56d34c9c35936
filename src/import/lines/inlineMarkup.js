const LINK_PATTERN = /!?\[([^[\]]*)\]\(((?:[^()]|\([^()]{0,100}\)){0,2000})\)/g;
const WIKI_LINK_PATTERN = /\[\[(?:[^[\]|]*\|)?([^[\]|]*)\]\]/g;
const WEB_ADDRESS_PATTERN = /(?::| [–-])? [<(]?(https?:\/\/[^\s<>()]+)[>)]?/g;
const HTML_TAG_PATTERN =
  /<\/?(?:a|b|i|u|p|br|hr|em|strong|span|div|sub|ul|ol|li|details|summary)(?:[ /][^<>]*)?>/gi;
const FOOTNOTE_PATTERN = /<sup>[^<]*<\/sup>|\[\^\w+\]/g;
const STRONG_MARK_PATTERN = /\*\*|__|~~|`/g;
const EMPHASIS_PATTERN = /(^|[ (])(?:\*([^* ][^*]*)\*|_([^_ ][^_]*)_)(?=$|[ ).,:;!?])/g;
const ESCAPE_PATTERN = /\\([*_#[\]()|.+&-])/g;
const ENTITIES = { '&amp;': '&', '&nbsp;': ' ', '&lt;': '<', '&gt;': '>', '&quot;': '"' };
const ENTITY_PATTERN = /&(?:amp|nbsp|lt|gt|quot);/g;

/** Removes inline Markdown and HTML formatting. Returns `{ text, webAddresses }`. */
export function stripInlineMarkup(markup) {
  const webAddresses = [];
  const collectAddress = (address, label) => {
    if (/^https?:/.test(address)) webAddresses.push(address);
    return label;
  };
  const text = markup
    .replace(LINK_PATTERN, (link, label, address) => collectAddress(address, label))
    .replace(WEB_ADDRESS_PATTERN, (link, address) => collectAddress(address, ''))
    .replace(WIKI_LINK_PATTERN, '$1')
    .replace(FOOTNOTE_PATTERN, '')
    .replace(HTML_TAG_PATTERN, ' ')
    .replace(STRONG_MARK_PATTERN, '')
    .replace(EMPHASIS_PATTERN, '$1$2$3')
    .replace(ESCAPE_PATTERN, '$1')
    .replace(ENTITY_PATTERN, (entity) => ENTITIES[entity])
    .replace(/\s+/g, ' ')
    .trim();
  return { text, webAddresses };
}
