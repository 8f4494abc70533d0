export interface TextSection {
  label?: string;
  text: string;
}

const SECTION_START = /\n\s*\n|\n(?=[A-Z][A-Z /]{2,30}: )/;
const LABELLED_SECTION = /^([A-Z][A-Z /]{2,30}): +(\S[^]*)$/;

/** Splits alert text into paragraphs. One that starts with `LABEL: ` becomes a labelled section. */
export function parseTextSections(text: string): TextSection[] {
  return text
    .split(SECTION_START)
    .map(paragraph => paragraph.trim())
    .filter(Boolean)
    .map(paragraph => {
      const [, label, sectionText] = LABELLED_SECTION.exec(paragraph) ?? [];
      return sectionText ? { label, text: sectionText } : { text: paragraph };
    });
}
