import { type DraftText, LIMITS, parseTextSections, type TextSection } from '@frostcall/contract';
import type { SourceEvent } from '../../weather/schema';

const SECTION_SEPARATOR = '\n\n';
const INSTRUCTION_LABEL = 'WHAT TO DO';
/** When the text is too long, these sections get their space first, in this order. */
const PRIORITY_LABELS = [
  INSTRUCTION_LABEL,
  'WHAT',
  'PREPAREDNESS ACTIONS',
  'HAZARD',
  'WHEN',
  'IMPACTS',
  'IMPACT',
];
/** Stops one long priority section from displacing the others. */
const MAX_PRIORITY_SECTION_LENGTH = 600;
const MIN_FRAGMENT_LENGTH = 40;
/** A full stop, unless it ends a common abbreviation or an initial. */
const SENTENCE_END = /(?<!\b(?:St|Mt|Ft|Dr|Rd|Hwy|[A-Za-z]))[.!?](?= )/g;

/** Returns the whole sentences of `text` that fit in `maxLength`, which may be none. */
function keepSentences(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const sentenceEnds = [...text.slice(0, Math.max(0, maxLength + 1)).matchAll(SENTENCE_END)];
  return text.slice(0, (sentenceEnds.at(-1)?.index ?? -1) + 1);
}

/** Ends at a sentence if one fits, and otherwise at a word with an ellipsis. */
function shortenText(text: string, maxLength: number): string {
  const sentences = keepSentences(text, maxLength);
  if (sentences || maxLength < MIN_FRAGMENT_LENGTH) return sentences;
  const wordEnd = text.lastIndexOf(' ', maxLength - 1);
  return `${text.slice(0, wordEnd > 0 ? wordEnd : maxLength - 1)}…`;
}

function formatSection({ label, text }: TextSection): string {
  return label ? `${label}: ${text}` : text;
}

/** Joins `sections` in their order, shortened or omitted to fit the body's limit. */
function fitSections(sections: TextSection[]): string {
  const keptTexts = new Map<TextSection, string>();
  const joinKeptTexts = (): string =>
    sections
      .map(section => keptTexts.get(section))
      .filter(Boolean)
      .join(SECTION_SEPARATOR);

  const prioritySections = PRIORITY_LABELS.flatMap(label =>
    sections.filter(section => section.label === label),
  );
  const getFreeLength = (section: TextSection): number =>
    LIMITS.alertBodyLength -
    joinKeptTexts().length +
    (keptTexts.get(section)?.length || -SECTION_SEPARATOR.length);

  for (const section of prioritySections) {
    const maxLength = Math.min(getFreeLength(section), MAX_PRIORITY_SECTION_LENGTH);
    keptTexts.set(section, shortenText(formatSection(section), maxLength));
  }
  for (const section of [...prioritySections, ...sections]) {
    const text = formatSection(section);
    const isEssential = prioritySections.includes(section) || section === sections[0];
    const shorten = isEssential ? shortenText : keepSentences;
    keptTexts.set(section, shorten(text, getFreeLength(section)));
    // Prose reads wrongly with a gap in the middle.
    if (!section.label && keptTexts.get(section) !== text) break;
  }
  return joinKeptTexts();
}

function buildTitle(sourceEvent: SourceEvent, previousEvent: string | undefined): string {
  const { source, event, headline } = sourceEvent;
  if (previousEvent && previousEvent !== event) return `${event} replaces ${previousEvent}`;
  // An NWS headline only adds the office and times, which the app shows in the site's time zone.
  const title = source === 'ipaws' ? (headline ?? event) : event;
  return previousEvent ? `Update: ${title}` : title;
}

/** `previousEvent` is the event of the sent alert that this draft follows up. */
export function buildDraftText(sourceEvent: SourceEvent, previousEvent?: string): DraftText {
  const { event, headline, description, instruction } = sourceEvent;
  const sections = parseTextSections(description ?? headline ?? event);
  if (instruction && instruction !== description) {
    sections.push({ label: INSTRUCTION_LABEL, text: instruction.replace(/\n+/g, ' ') });
  }
  return {
    title: shortenText(buildTitle(sourceEvent, previousEvent), LIMITS.alertTitleLength),
    body: fitSections(sections),
  };
}

/** Omits the notice's instruction, which NWS carries over from the warning. */
export function buildAllClearText({ event, description }: SourceEvent): DraftText {
  return {
    title: `${event} cancelled`,
    body: fitSections(parseTextSections(description ?? `The ${event} has been cancelled.`)),
  };
}
