import { getRespondedPercent, getSegmentEnds } from './ring-segments';

const NO_COUNTS = { need_help: 0, safe: 0, got_it: 0, no_response: 0 };

test('one missing response among 10,000 is not 100 percent', () => {
  expect(getRespondedPercent({ ...NO_COUNTS, safe: 9999, no_response: 1 })).toBe(99);
});

test('one help request among 10,000 has a visible segment', () => {
  const [helpEnd] = getSegmentEnds({ ...NO_COUNTS, need_help: 1, safe: 9999 });

  expect(helpEnd).toBeGreaterThan(0.015);
});

test('segments are proportional to their counts', () => {
  expect(getSegmentEnds({ ...NO_COUNTS, safe: 2, got_it: 1, no_response: 1 })).toEqual([
    0, 0.5, 0.75, 1,
  ]);
});
