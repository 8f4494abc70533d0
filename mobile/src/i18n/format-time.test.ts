import { formatRelativeTime, formatTime } from './format-time';

const now = new Date(2027, 0, 11, 12, 0);

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

test.each([
  [new Date(2027, 0, 11, 6, 41), '6:41 AM'],
  [new Date(2027, 0, 12, 19, 0), 'Tue 7:00 PM'],
  [new Date(2027, 0, 3, 19, 0), 'Jan 3, 7:00 PM'],
])('formatTime writes %s as "%s"', (date, expected) => {
  expect(normalizeSpaces(formatTime(date.getTime(), now))).toBe(expected);
});

test("formatTime names a site's time zone when it differs from the phone's", () => {
  const time = '2027-01-11T22:00:00Z';

  expect(normalizeSpaces(formatTime(time, new Date(time), 'America/Anchorage'))).toBe(
    '1:00 PM AKST',
  );
});

test.each([
  [new Date(2027, 0, 11, 12, 5), 'just now'],
  [new Date(2027, 0, 11, 11, 56), '4 min ago'],
  [new Date(2027, 0, 11, 9, 30), '2 hr ago'],
  [new Date(2027, 0, 10, 8, 0), 'Yesterday'],
  [new Date(2026, 11, 20), 'Dec 20, 2026'],
])('formatRelativeTime writes %s as "%s"', (date, expected) => {
  expect(formatRelativeTime(date.getTime(), now)).toBe(expected);
});
