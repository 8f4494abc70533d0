import { expect, test } from 'vitest';
import { getTopSnowAmount } from './snow-amount';

test.each([
  ['Total snow accumulations between 2 and 8 inches. Winds gusting as high as 35 mph.', 8],
  ['Snow accumulations of 3 to 5 inches, locally up to 7 inches.', 7],
  ['Heavy snow. Total accumulations of 8-14 inches.', 14],
  ['Snow accumulations of one to three inches.', 3],
  ['Snow accumulations of a half to three inches.', 3],
  ['Snow accumulations of up to half an inch.', 0.5],
  ['Snow accumulations of up to 2.5 inches.', 2.5],
  ['Snow accumulations of 7 inches or more.', 7],
  ['Snow accumulations of 6 or more inches.', 6],
  ['Snow of 4 to 10 inches. Locally higher amounts up to a foot possible.', 12],
  ['Total snow accumulations of 1 to 3 feet above 7000 feet.', 36],
  ['Total snow accumulations of two and a half feet.', 30],
  ['Snow of 4 to 8 inches below 1000 feet, and 6 to 10 inches above.', 10],
  ['Snow of 3 to 6 inches above 6,000 feet.', 6],
  ['Snow accumulations of 1 inch and sleet accumulations of 2 inches.', 1],
  [
    'Total snow and sleet accumulations of 4 inches and ice accumulations of one tenth of an inch.',
    4,
  ],
  ['Light snow, and ice accumulations of up to one inch.', 0],
  ['Snow and freezing rain, with 5 inches of wet snow.', 5],
  ['Snow of 2 inches, with snow drifts of 3 to 5 feet.', 2],
  ['Snow falling at 3 inches per hour.', 0],
  ['Blowing snow will reduce visibility below 10 feet.', 0],
  ['Very cold wind chills as low as 45 below zero.', 0],
])('"%s" gives %d inches', (text, expectedInches) => {
  expect(getTopSnowAmount(`WHAT: ${text}`)).toBe(expectedInches);
});

test('amounts outside the WHAT section are ignored', () => {
  const description =
    'WHAT: Snow of 2 inches.\n\nADDITIONAL DETAILS: 20 inches of snow have fallen.';

  expect(getTopSnowAmount(description)).toBe(2);
});

test('prose with no WHAT section is read in full', () => {
  expect(getTopSnowAmount('A band of snow is moving east.\n\nExpect 3 inches.')).toBe(3);
});
