import { getRevealOffset } from './FormScrollView';

test('an input that is in view keeps the offset', () => {
  expect(getRevealOffset({ top: 100, height: 50 }, { offset: 20, height: 400 })).toBe(20);
});

test('an input below the viewport is revealed with room for its button', () => {
  expect(getRevealOffset({ top: 400, height: 50 }, { offset: 0, height: 300 })).toBe(246);
});

test('an input taller than the viewport is shown from its label', () => {
  expect(getRevealOffset({ top: 400, height: 200 }, { offset: 0, height: 150 })).toBe(368);
});

test('an input at the top is not scrolled past the start', () => {
  expect(getRevealOffset({ top: 10, height: 50 }, { offset: 200, height: 300 })).toBe(0);
});
