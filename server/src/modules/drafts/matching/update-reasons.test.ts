import type { UpdateReason } from '@frostcall/contract';
import type { NwsFeatureValues } from '@frostcall/dev/fakes/weather/nws-features';
import { expect, test } from 'vitest';
import { buildSourceEvent } from '../../../../test/weather/source-event';
import { listUpdateReasons } from './update-reasons';

const getTime = (hour: number) => new Date(Date.UTC(2027, 0, 10, hour));

const BASELINE = {
  sent: getTime(0),
  onset: getTime(12),
  ends: getTime(30),
  description: '* WHAT...Heavy snow. Total accumulations of 6 to 10 inches.',
};
const ICE_DESCRIPTION = '* WHAT...Snow of 6 inches and ice accumulations of a light glaze.';

test.each<[string, NwsFeatureValues, UpdateReason[]]>([
  ['reworded text', { description: '* WHAT...Snow, heavy at times. Six to ten inches.' }, []],
  ['a later expires', { expires: getTime(20) }, []],
  ['an earlier end', { ends: getTime(24) }, []],
  ['a later onset', { onset: getTime(15) }, []],
  ['a lower severity', { severity: 'Moderate' }, []],
  ['1 more inch', { description: '* WHAT...Snow of 11 inches.' }, []],
  ['a denial of ice', { description: '* WHAT...Snow, with little to no ice accumulation.' }, []],
  ['a place named after ice', { description: '* WHAT...Snow.\n\n* WHERE...Ice Harbor.' }, []],
  ['a later end', { ends: getTime(31) }, ['later_end']],
  ['an earlier onset', { onset: getTime(9) }, ['earlier_onset']],
  ['a higher severity', { severity: 'Extreme' }, ['higher_severity']],
  ['2 more inches', { description: '* WHAT...Up to a foot of snow.' }, ['more_snow']],
  ['a first mention of ice', { description: ICE_DESCRIPTION }, ['ice']],
  ['a stronger event', { event: 'Blizzard Warning' }, ['upgraded', 'higher_severity']],
  ['a weaker event', { event: 'Winter Weather Advisory' }, ['other_event']],
])('%s gives its reasons', (_name, values, expectedReasons) => {
  const next = buildSourceEvent({ ...BASELINE, sent: getTime(6), ...values });

  expect(listUpdateReasons(buildSourceEvent(BASELINE), next, next.issuedAt)).toEqual(
    expectedReasons,
  );
});

test('an earlier onset is not material once the weather has begun', () => {
  const next = buildSourceEvent({ ...BASELINE, sent: getTime(14), onset: getTime(10) });

  expect(listUpdateReasons(buildSourceEvent(BASELINE), next, next.issuedAt)).toEqual([]);
});

test('ice that an earlier alert mentioned is not a first mention', () => {
  const withIce = buildSourceEvent({ ...BASELINE, description: ICE_DESCRIPTION });

  expect(listUpdateReasons(buildSourceEvent(BASELINE), withIce, getTime(6), [withIce])).toEqual([]);
});
