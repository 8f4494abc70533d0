import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseVtec } from './vtec';

const OPTIONS = { seed: 20270111, numRuns: 500 };

const timeArbitrary = fc.stringMatching(/^\d{6}T\d{4}Z$/);
const partsArbitrary = fc.record({
  productClass: fc.constantFrom('O', 'T', 'E', 'X'),
  action: fc.constantFrom('NEW', 'CON', 'EXT', 'EXA', 'EXB', 'COR', 'UPG', 'CAN', 'EXP'),
  hazardKey: fc.stringMatching(/^[A-Z]{4}\.[A-Z]{2}\.[WAYS]\.\d{4}$/),
  begin: timeArbitrary,
  end: timeArbitrary,
});
const vtecArbitrary = partsArbitrary.map(parts => ({
  ...parts,
  text: `/${parts.productClass}.${parts.action}.${parts.hazardKey}.${parts.begin}-${parts.end}/`,
}));

test('a storm keeps its key across New Year', () => {
  const december = parseVtec('/O.NEW.KBUF.WS.W.0021.261231T1200Z-270102T0000Z/');
  const january = parseVtec('/O.CON.KBUF.WS.W.0021.000000T0000Z-270102T0000Z/');

  expect([december?.hazardKey, january?.hazardKey]).toEqual(['KBUF.WS.W.0021', 'KBUF.WS.W.0021']);
});

test('any valid string gives its class, action and key, whatever its times', () => {
  fc.assert(
    fc.property(vtecArbitrary, ({ text, productClass, action, hazardKey }) => {
      expect(parseVtec(text)).toEqual({ isOperational: productClass === 'O', action, hazardKey });
    }),
    OPTIONS,
  );
});

test('a string that lacks any one character is rejected', () => {
  fc.assert(
    fc.property(vtecArbitrary, fc.nat(), ({ text }, offset) => {
      const index = offset % text.length;

      expect(parseVtec(text.slice(0, index) + text.slice(index + 1))).toBeNull();
    }),
    OPTIONS,
  );
});

test('arbitrary text is rejected', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(parseVtec(text)).toBeNull();
    }),
    OPTIONS,
  );
});
