import { parseTextSections } from '@frostcall/contract';

// prettier-ignore
const NUMBER_WORDS: Record<string, number> = {
  half: 0.5, a: 1, an: 1, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8,
  nine: 9, ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
  seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30,
};

/** A larger number of feet is an elevation or a visibility. */
const MAX_SNOW_FEET = 15;

const SUBJECT = String.raw`snow and sleet|snow|ice|sleet|rain|drift|wave|visibilit`;
const NUMBER = String.raw`(?<![\d,./])\d+(?:\.\d+)?|${Object.keys(NUMBER_WORDS).join('|')}`;
/** Only the upper bound of a range stands directly before the unit. */
const AMOUNT = String.raw`(?<fraction>half (?:of )?)?(?<number>${NUMBER})(?<half> and a half)?\+?[ -](?:or more |more |additional )?(?<unit>inch(?:es)?|foot|feet)\b(?<rate> (?:per|an) hour)?(?: of (?:\w+ )??(?<object>${SUBJECT}))?`;
const TOKEN = new RegExp(String.raw`\b(?:${AMOUNT}|(?<subject>${SUBJECT}))`, 'g');

function listSnowAmounts(sentence: string): number[] {
  const amounts: number[] = [];
  let subject = 'snow';
  for (const { groups = {} } of sentence.matchAll(TOKEN)) {
    subject = groups.subject ?? subject;
    if (!groups.number || groups.rate || !(groups.object ?? subject).startsWith('snow')) continue;

    const wholeCount = NUMBER_WORDS[groups.number] ?? Number(groups.number);
    const count = groups.fraction ? 0.5 : wholeCount + (groups.half ? 0.5 : 0);
    if (groups.unit?.startsWith('inch')) amounts.push(count);
    else if (count <= MAX_SNOW_FEET) amounts.push(count * 12);
  }
  return amounts;
}

/** Returns the highest snow amount in inches in the WHAT section, or else in all of `description`. 0 for none. */
export function getTopSnowAmount(description: string | null): number {
  if (!description || !/snow/i.test(description)) return 0;
  const whatSection = parseTextSections(description).find(section => section.label === 'WHAT');
  const sentences = (whatSection?.text ?? description).toLowerCase().split(/\.\s/);
  return Math.max(0, ...sentences.flatMap(listSnowAmounts));
}
