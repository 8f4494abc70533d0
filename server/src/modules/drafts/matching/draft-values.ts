import { isDraftStatus } from '@frostcall/contract';
import type { AlertRow } from '../../alerts/schema';
import type { SourceEvent } from '../../weather/schema';
import { buildAllClearText, buildDraftText } from './draft-text';
import { compareRecency, type SiteHazard } from './site-hazards';
import { listUpdateReasons } from './update-reasons';

/** An alert of the site in any status, with the message that it was last drafted from. */
export interface HazardAlert {
  alert: AlertRow;
  sourceEvent: SourceEvent;
}

/** The columns of a draft that follow from its hazard. */
export type DraftValues = Pick<
  AlertRow,
  | 'sourceEventId'
  | 'hazardKey'
  | 'kind'
  | 'title'
  | 'body'
  | 'severity'
  | 'matchReason'
  | 'updateReasons'
  | 'replacedEvent'
  | 'previousAlertId'
>;

function isSent({ alert }: HazardAlert): boolean {
  return alert.status === 'sent' || alert.status === 'approved';
}

/**
 * Returns the alerts that a lead sent or discarded, newest first. One whose hazard had ended before
 * `message` belongs to an earlier storm with the same key.
 */
function listDecidedAlerts(history: HazardAlert[], message: SourceEvent): HazardAlert[] {
  return history
    .filter(({ alert }) => !isDraftStatus(alert.status) && alert.status !== 'expired')
    .filter(({ sourceEvent }) => sourceEvent.endsAt >= message.issuedAt)
    .sort((first, second) => compareRecency(first.sourceEvent, second.sourceEvent));
}

/**
 * Describes the draft for a hazard in force. `history` holds the alerts of the hazard and of those
 * that it replaced. Kind `update` with no `updateReasons` is a routine reissue.
 */
export function buildWarningValues(
  { hazardKey, current: { sourceEvent, reason } }: SiteHazard,
  history: HazardAlert[],
  replacedHazardEvent: string | undefined,
  now: Date,
): DraftValues {
  const decidedAlerts = listDecidedAlerts(history, sourceEvent).filter(
    entry => entry.alert.kind !== 'all_clear' || isSent(entry),
  );
  const lastSent = decidedAlerts.find(isSent);
  // After an all-clear, the hazard counts as new.
  const [baseline, ...earlierEvents] =
    decidedAlerts[0]?.alert.kind === 'all_clear'
      ? []
      : decidedAlerts.map(entry => entry.sourceEvent);
  const priorEvent = baseline?.event ?? replacedHazardEvent;
  const sentEvent = lastSent?.alert.kind === 'all_clear' ? undefined : lastSent?.sourceEvent.event;

  return {
    ...buildDraftText(sourceEvent, sentEvent),
    sourceEventId: sourceEvent.id,
    hazardKey,
    kind: baseline ? 'update' : 'initial',
    severity: sourceEvent.severity,
    matchReason: reason,
    updateReasons: baseline ? listUpdateReasons(baseline, sourceEvent, now, earlierEvents) : [],
    replacedEvent: priorEvent && priorEvent !== sourceEvent.event ? priorEvent : null,
    previousAlertId: lastSent?.alert.id ?? null,
  };
}

/** Describes the all-clear for a cancelled hazard. Null unless employees still hold an alert for it. */
export function buildAllClearValues(
  { hazardKey, current: { sourceEvent: notice, reason } }: SiteHazard,
  history: HazardAlert[],
  now: Date,
): DraftValues | null {
  const lastSent = listDecidedAlerts(history, notice).find(isSent);
  if (!lastSent || lastSent.alert.kind === 'all_clear' || lastSent.sourceEvent.endsAt <= now) {
    return null;
  }
  const isAlreadyDrafted = history.some(
    ({ alert }) =>
      alert.kind === 'all_clear' &&
      alert.status !== 'expired' &&
      alert.previousAlertId === lastSent.alert.id,
  );
  if (isAlreadyDrafted) return null;

  return {
    ...buildAllClearText(notice),
    sourceEventId: notice.id,
    hazardKey,
    kind: 'all_clear',
    severity: 'Minor',
    matchReason: reason,
    updateReasons: [],
    replacedEvent: null,
    previousAlertId: lastSent.alert.id,
  };
}
