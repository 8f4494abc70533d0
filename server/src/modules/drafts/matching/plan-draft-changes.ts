import { isDeepStrictEqual } from 'node:util';
import {
  getCurrentEventName,
  isDraftStatus,
  meetsMinSeverity,
  type RatedSeverity,
} from '@frostcall/contract';
import type { AlertRow } from '../../alerts/schema';
import type { SourceEvent } from '../../weather/schema';
import type { AreaMatch } from './area-index';
import {
  buildAllClearValues,
  buildWarningValues,
  type DraftValues,
  type HazardAlert,
} from './draft-values';
import {
  compareRecency,
  groupSiteHazards,
  isInForce,
  isReplacedBy,
  type SiteHazard,
} from './site-hazards';

export interface SiteRule {
  eventTypes: string[];
  minSeverity: RatedSeverity;
  autoDraft: boolean;
}

export type DraftChange =
  | { type: 'create'; values: DraftValues }
  | { type: 'refresh'; draft: AlertRow; values: DraftValues }
  | { type: 'expire'; draft: AlertRow }
  | { type: 'unlist'; draft: AlertRow }
  | { type: 'relist'; draft: AlertRow };

interface SiteState {
  rule: SiteRule;
  hazards: SiteHazard[];
  alerts: HazardAlert[];
  now: Date;
}

function matchesRule(rule: SiteRule, { event, severity }: SourceEvent): boolean {
  const eventName = getCurrentEventName(event);
  return (
    rule.autoDraft &&
    rule.eventTypes.some(eventType => getCurrentEventName(eventType) === eventName) &&
    meetsMinSeverity(severity, rule.minSeverity)
  );
}

function isRoutineReissue({ kind, updateReasons }: DraftValues): boolean {
  return kind === 'update' && updateReasons.length === 0;
}

function planRefresh({ alert: draft }: HazardAlert, hazardValues: DraftValues): DraftChange[] {
  const values = {
    ...hazardValues,
    ...(draft.isEdited && { title: draft.title, body: draft.body }),
    // A follow-up keeps its reason when a later reissue only counts the amounts down.
    ...(isRoutineReissue(hazardValues) && { updateReasons: draft.updateReasons }),
  };
  return isDeepStrictEqual({ ...draft, ...values }, draft)
    ? []
    : [{ type: 'refresh', draft, values }];
}

function planListing(draft: AlertRow, isListed: boolean): DraftChange[] {
  const isFlagged = draft.unlistedAt !== null;
  if (isListed) return isFlagged ? [{ type: 'relist', draft }] : [];
  return isFlagged ? [] : [{ type: 'unlist', draft }];
}

function planHazard({ rule, hazards, alerts, now }: SiteState, hazard: SiteHazard): DraftChange[] {
  const message = hazard.current.sourceEvent;
  const ownAlerts = alerts.filter(({ alert }) => alert.hazardKey === hazard.hazardKey);
  const openDraft = ownAlerts.find(({ alert }) => isDraftStatus(alert.status));
  const expiry: DraftChange[] = openDraft ? [{ type: 'expire', draft: openDraft.alert }] : [];

  const isReplaced = hazards.some(
    other => isReplacedBy(hazard, other) && other.issues.some(issue => matchesRule(rule, issue)),
  );
  if (isReplaced) return expiry;

  const replacedHazards = hazards.filter(other => isReplacedBy(other, hazard));
  const history = alerts.filter(({ alert }) =>
    [hazard, ...replacedHazards].some(({ hazardKey }) => hazardKey === alert.hazardKey),
  );
  const isDrafted = ownAlerts.some(({ sourceEvent }) => sourceEvent.id === message.id);

  if (message.action === 'cancel') {
    if (openDraft?.alert.kind === 'all_clear') return [];
    const values = rule.autoDraft && !isDrafted && buildAllClearValues(hazard, history, now);
    return values ? [...expiry, { type: 'create', values }] : expiry;
  }
  if (!isInForce(message, now)) return openDraft?.alert.kind === 'all_clear' ? [] : expiry;

  // An older message is in force when a newer one has left the site's area or ended in one of its zones.
  if (ownAlerts.some(({ sourceEvent }) => compareRecency(sourceEvent, message) < 0)) {
    return openDraft ? planListing(openDraft.alert, hazard.isListed) : [];
  }

  const values = buildWarningValues(
    hazard,
    history,
    replacedHazards[0]?.current.sourceEvent.event,
    now,
  );
  if (openDraft && openDraft.alert.kind !== 'all_clear') {
    return [...planRefresh(openDraft, values), ...planListing(openDraft.alert, hazard.isListed)];
  }
  const isDue =
    !isRoutineReissue(values) && !isDrafted && hazard.isListed && matchesRule(rule, message);
  return isDue ? [...expiry, { type: 'create', values }] : expiry;
}

/**
 * Compares a site's alerts with the source events that cover it, and returns the changes that bring
 * its drafts up to date. It reads stored state only, so the arrival order of messages is irrelevant
 * and a second run returns no change.
 */
export function planDraftChanges(
  rule: SiteRule,
  matches: AreaMatch[],
  alerts: HazardAlert[],
  now: Date,
): DraftChange[] {
  const hazards = groupSiteHazards(matches, now);
  const unmatchedDrafts = alerts.filter(
    ({ alert }) =>
      isDraftStatus(alert.status) &&
      alert.kind !== 'all_clear' &&
      !hazards.some(({ hazardKey }) => hazardKey === alert.hazardKey),
  );
  return [
    ...hazards.flatMap(hazard => planHazard({ rule, hazards, alerts, now }, hazard)),
    ...unmatchedDrafts.flatMap(({ alert }) => planListing(alert, false)),
  ];
}
