import type { ResponseCounts, ResponseFilter } from '@frostcall/contract';
import type { ColorName } from '../../theme/themes';

/** The ring's segments and the legend's rows, clockwise from the top. */
export const SEGMENTS: { response: ResponseFilter; color: ColorName }[] = [
  { response: 'need_help', color: 'dangerFill' },
  { response: 'safe', color: 'successFill' },
  { response: 'got_it', color: 'primaryFill' },
  { response: 'no_response', color: 'track' },
];

/** Keeps one help request among thousands of responses visible. */
const MIN_FRACTION = 0.02;

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getTotalCount(counts: ResponseCounts): number {
  return sumValues(Object.values(counts));
}

/** Rounds down, so that 100 means everyone. */
export function getRespondedPercent(counts: ResponseCounts): number {
  const totalCount = getTotalCount(counts);
  return totalCount === 0 ? 0 : Math.floor((100 * (totalCount - counts.no_response)) / totalCount);
}

/** The fraction of the ring at which each segment ends. */
export function getSegmentEnds(counts: ResponseCounts): number[] {
  const totalCount = getTotalCount(counts);
  if (totalCount === 0) return [0, 0, 0, 1];
  const weights = SEGMENTS.map(({ response }) =>
    counts[response] === 0 ? 0 : Math.max(counts[response] / totalCount, MIN_FRACTION),
  );
  return weights.map((_, index) => sumValues(weights.slice(0, index + 1)) / sumValues(weights));
}
