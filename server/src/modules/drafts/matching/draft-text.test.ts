import { draftContentSchema } from '@frostcall/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildSourceEvent } from '../../../../test/weather/source-event';
import { buildDraftText } from './draft-text';

const repeatSentence = (sentence: string, count: number) => Array(count).fill(sentence).join(' ');

test('the body holds the unwrapped sections, then the instruction', () => {
  const sourceEvent = buildSourceEvent({
    description: '* WHAT...Heavy snow\nexpected.\n\n* WHERE...Erie county.',
    instruction: 'Slow down.\n\nCall 511 for road\nconditions.',
  });

  expect(buildDraftText(sourceEvent)).toEqual({
    title: 'Winter Storm Warning',
    body: 'WHAT: Heavy snow expected.\n\nWHERE: Erie county.\n\nWHAT TO DO: Slow down. Call 511 for road conditions.',
  });
});

test('the headline stands in for a null description', () => {
  const sourceEvent = buildSourceEvent({
    headline: 'Warning until 6 PM',
    description: null,
    instruction: null,
  });

  expect(buildDraftText(sourceEvent).body).toBe('Warning until 6 PM');
});

test('the event name stands in when every text is null', () => {
  const sourceEvent = buildSourceEvent({ headline: null, description: 'null', instruction: null });

  expect(buildDraftText(sourceEvent).body).toBe('Winter Storm Warning');
});

test('a long WHERE section is shortened at a sentence, and displaces neither WHEN nor the instruction', () => {
  const sourceEvent = buildSourceEvent({
    description: `* WHAT...Heavy snow.\n\n* WHERE...${repeatSentence('This includes St. Lawrence County.', 200)}\n\n* WHEN...Until noon.`,
    instruction: 'Stay home.',
  });

  const { body } = buildDraftText(sourceEvent);

  expect(body).toMatch(
    /^WHAT: Heavy snow\.\n\nWHERE: .* County\.\n\nWHEN: Until noon\.\n\nWHAT TO DO: Stay home\.$/,
  );
  expect(body.length).toBeGreaterThan(1900);
});

test('long prose loses its end, not its middle', () => {
  const sourceEvent = buildSourceEvent({
    description: `${repeatSentence('Snow is falling across the whole of the region.', 100)}\n\nEnd.`,
    instruction: null,
  });

  expect(buildDraftText(sourceEvent).body).toMatch(/ region\.$/);
});

test('a sentence longer than the limit ends at a word', () => {
  const sourceEvent = buildSourceEvent({
    description: repeatSentence('snow', 1000),
    instruction: null,
  });

  expect(buildDraftText(sourceEvent).body).toMatch(/ snow…$/);
});

test('any text gives a valid draft that keeps the start of its instruction', () => {
  const words = fc.constantFrom(
    'snow ',
    'Travel is difficult. ',
    'x'.repeat(150),
    '\n\n',
    '\n\n* WHAT...',
    '\n\n* WHERE...',
  );
  const text = fc.array(words, { maxLength: 300, size: 'max' }).map(parts => parts.join(''));

  fc.assert(
    fc.property(text, text, text, (headline, description, instruction) => {
      const sourceEvent = buildSourceEvent({
        headline,
        description,
        instruction: `Stay home. ${instruction}`,
      });

      const draftText = buildDraftText({ ...sourceEvent, source: 'ipaws' }, sourceEvent.event);

      expect(draftContentSchema.parse({ ...draftText, channels: ['push'] })).toMatchObject(
        draftText,
      );
      expect(draftText.body).toContain('WHAT TO DO: Stay home.');
    }),
    { seed: 20270111, numRuns: 300 },
  );
});
