const PARAGRAPH_BREAK = /\n\s*\n|\n(?=\* )/;
/** A product id such as `AVWBYZ` on the first line. */
const PRODUCT_ID_LINE = /^[A-Z]{3}[A-Z0-9]{2,3}\n\s*\n/;
const SEGMENT_SEPARATOR = /^(&&|\$\$)$/gm;
/** Without its first word, this label fits the length that `parseTextSections` accepts. */
const LONG_LABEL_PREFIX = /^PRECAUTIONARY ?\/ ?(?=PREPAREDNESS ACTIONS)/;
const SECTION_LABEL = /^([A-Z][A-Z /]{2,30})\.\.\. ?(?=\S)/;

/** Joins `text` into one line. Null for an absent or empty value, or a serialized `null`. */
export function normalizeLine(text: string | null | undefined): string | null {
  const line = text?.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line && line !== 'null' ? line : null;
}

function normalizeParagraph(paragraph: string): string | undefined {
  return normalizeLine(paragraph)
    ?.replace(/^\* /, '')
    .replace(/^\.\.\.(.+)\.\.\.$/, '$1.')
    .replace(LONG_LABEL_PREFIX, '')
    .replace(SECTION_LABEL, '$1: ');
}

/** Removes hard line breaks, and rewrites `* WHAT...text` as the paragraph `WHAT: text`. */
export function normalizeText(text: string | null | undefined): string | null {
  const paragraphs = (text ?? '')
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(PRODUCT_ID_LINE, '')
    .replace(SEGMENT_SEPARATOR, '')
    .split(PARAGRAPH_BREAK);
  return paragraphs.map(normalizeParagraph).filter(Boolean).join('\n\n') || null;
}
