import {
  getCurrentEventName,
  getSeverityRank,
  parseTextSections,
  updateReasonSchema,
  type UpdateReason,
} from '@frostcall/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { SourceEvent } from '../../weather/schema';
import { isWatch } from './site-hazards';
import { getTopSnowAmount } from './snow-amount';

const MIN_SNOW_INCREASE_INCHES = 2;
const ICE_MENTION = /(?<!\bno (?:\w+ )?)\b(?:ice|icing|glaze|freezing (?:rain|drizzle))\b/i;

function mentionsIce({ description }: SourceEvent): boolean {
  return parseTextSections(description ?? '').some(
    ({ label, text }) => label !== 'WHERE' && ICE_MENTION.test(text),
  );
}

/**
 * Lists the material changes from `baseline` to `next`. Reworded text is not one.
 * `earlierEvents` are the sources of the drafts that a lead decided on before `baseline`.
 */
export function listUpdateReasons(
  baseline: SourceEvent,
  next: SourceEvent,
  now: Date,
  earlierEvents: SourceEvent[] = [],
): UpdateReason[] {
  const isOtherEvent = getCurrentEventName(next.event) !== getCurrentEventName(baseline.event);
  const isHigherSeverity = getSeverityRank(next.severity) > getSeverityRank(baseline.severity);
  const isStronger =
    isHigherSeverity || (isWatch(baseline.event) && next.event.endsWith(' Warning'));
  const snowIncrease = getTopSnowAmount(next.description) - getTopSnowAmount(baseline.description);

  const changes: Record<UpdateReason, boolean> = {
    upgraded: isOtherEvent && isStronger,
    other_event: isOtherEvent && !isStronger,
    higher_severity: isHigherSeverity,
    // Every reissue moves an unstated end, so that matters only once `baseline` shows as ended.
    later_end:
      differenceInMinutes(next.endsAt, baseline.endsAt) > 0 &&
      (next.hasStatedEnd || baseline.endsAt <= now),
    // Once the weather has begun, each reissue gives its own time as the onset.
    earlier_onset:
      baseline.startsAt > next.issuedAt &&
      differenceInMinutes(baseline.startsAt, next.startsAt) > 0,
    more_snow: snowIncrease >= MIN_SNOW_INCREASE_INCHES,
    ice: mentionsIce(next) && ![baseline, ...earlierEvents].some(mentionsIce),
  };
  return updateReasonSchema.options.filter(reason => changes[reason]);
}
