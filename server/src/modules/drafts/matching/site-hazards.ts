import { findEventType, getCurrentEventName } from '@frostcall/contract';
import { subMinutes } from 'date-fns/subMinutes';
import type { SourceEvent } from '../../weather/schema';
import type { AreaMatch } from './area-index';

/** A hazard as it stands at one site. */
export interface SiteHazard {
  hazardKey: string;
  /** The message in force. It is a notice once the source has ended the hazard. */
  current: AreaMatch;
  /** The messages with action `issue`, newest first. */
  issues: SourceEvent[];
  /** False when the feed has dropped the hazard. */
  isListed: boolean;
}

/** These run beside a storm's own watch or warning, and never replace it. */
const CONCURRENT_EVENTS = ['Snow Squall Warning', 'Freezing Fog Advisory'];
/** A notice and the event that takes over are issued together, give or take this margin. */
const SAME_PRODUCT_MINUTES = 5;

/**
 * Sorts newest first. The segments of one NWS product share a time, and there the segment that
 * continues the hazard wins. An IPAWS cancellation always follows the message that it references.
 */
export function compareRecency(first: SourceEvent, second: SourceEvent): number {
  const getTieRank = ({ source, action }: SourceEvent): number =>
    Number(source === 'nws' ? action === 'issue' : action === 'cancel');
  return (
    second.issuedAt.getTime() - first.issuedAt.getTime() ||
    getTieRank(second) - getTieRank(first) ||
    Number(second.id > first.id) - Number(second.id < first.id)
  );
}

/** A site can lie in several zones, and a newer message supersedes `match` only in those that it lists. */
function isSuperseded(match: AreaMatch, newerMatches: AreaMatch[]): boolean {
  const coversZone = (zoneCode: string): boolean =>
    newerMatches.some(({ zoneCodes }) => zoneCodes.length === 0 || zoneCodes.includes(zoneCode));
  return newerMatches.length > 0 && match.zoneCodes.every(coversZone);
}

export function isInForce(sourceEvent: SourceEvent, now: Date): boolean {
  return sourceEvent.action === 'issue' && sourceEvent.endsAt > now;
}

/** Groups a site's matches by hazard. The result does not depend on the order of `matches`. */
export function groupSiteHazards(matches: AreaMatch[], now: Date): SiteHazard[] {
  const sortedMatches = matches.toSorted((first, second) =>
    compareRecency(first.sourceEvent, second.sourceEvent),
  );
  return sortedMatches.flatMap(newestMatch => {
    const { hazardKey } = newestMatch.sourceEvent;
    const hazardMatches = sortedMatches.filter(match => match.sourceEvent.hazardKey === hazardKey);
    if (newestMatch !== hazardMatches[0]) return [];

    const current =
      hazardMatches.find(
        (match, index) =>
          isInForce(match.sourceEvent, now) && !isSuperseded(match, hazardMatches.slice(0, index)),
      ) ?? newestMatch;
    const issues = hazardMatches
      .map(match => match.sourceEvent)
      .filter(sourceEvent => sourceEvent.action === 'issue');
    const isListed = current.sourceEvent.isListed !== false || issues.some(issue => issue.isListed);
    return { hazardKey, current, issues, isListed };
  });
}

/** Events of one family describe the same weather at different strengths. */
function getEventFamily(event: string): string {
  const group = findEventType(event)?.group;
  if (group === 'public' || CONCURRENT_EVENTS.includes(event)) return event;
  if (group) return group === 'ice' ? 'snow' : group;
  return event.replace(/ (Watch|Warning|Advisory)$/, '');
}

export function isWatch(event: string): boolean {
  return event.endsWith(' Watch');
}

/**
 * No field links a watch to the warning that replaces it, and the UPG notice is listed for minutes
 * or not at all. So `successor` replaces `hazard` when it is a related event for the same period
 * that began with the hazard's notice or after its last reissue.
 */
export function isReplacedBy(hazard: SiteHazard, successor: SiteHazard): boolean {
  const lastMessage = hazard.issues[0] ?? hazard.current.sourceEvent;
  const [successorLast] = successor.issues;
  const successorFirst = successor.issues.at(-1);
  if (!successorFirst || !successorLast) return false;

  const isRelated =
    getCurrentEventName(lastMessage.event) !== getCurrentEventName(successorLast.event) &&
    getEventFamily(lastMessage.event) === getEventFamily(successorLast.event);
  const isSamePeriod =
    successorFirst.startsAt < lastMessage.endsAt && lastMessage.startsAt < successorLast.endsAt;
  if (!isRelated || !isSamePeriod) return false;

  const { action, issuedAt: noticeTime } = hazard.current.sourceEvent;
  const isLater = successorFirst.issuedAt > lastMessage.issuedAt;
  if (action === 'issue') return isLater && (isWatch(lastMessage.event) || !hazard.isListed);
  const isIssuedWithNotice =
    successorFirst.issuedAt >= subMinutes(noticeTime, SAME_PRODUCT_MINUTES);
  return isIssuedWithNotice || (isLater && (isWatch(lastMessage.event) || action === 'upgrade'));
}
