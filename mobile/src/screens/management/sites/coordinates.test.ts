import { parseCoordinate, parseCoordinatePair } from './coordinates';

test.each(['-78.87', ' −78.87 ', '78.87° W', '78.87w', '-78,87'])(
  '%j is a western longitude',
  text => {
    expect(parseCoordinate(text, 'lon')).toBe(-78.87);
  },
);

test.each(['', '-', '78.87 N', '-78.87 W', '1e2', '78.8.7'])('%j is not a longitude', text => {
  expect(parseCoordinate(text, 'lon')).toBeNull();
});

test.each([
  '42.88, -78.87',
  '42.88,-78.87',
  '42.88 -78.87',
  '(42.88, -78.87)',
  '42.88° N, 78.87° W',
])('%j is a pair', text => {
  expect(parseCoordinatePair(text)).toEqual({ lat: 42.88, lon: -78.87 });
});

test.each(['42.88', '42,88', '42.88,', '42.88, -78.87, 12'])('%j is not a pair', text => {
  expect(parseCoordinatePair(text)).toBeNull();
});
