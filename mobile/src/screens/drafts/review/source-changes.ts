import { parseTextSections, type SourceSnapshot } from '@frostcall/contract';
import { t } from 'i18next';
import { formatDayAndTime } from '../../../i18n/format-time';

/** A value is undefined when that message has no such section. */
export interface SourceChange {
  label: string;
  previous: string | undefined;
  current: string | undefined;
}

/** Maps each label to its text. The headline is left out, because every reissue restates its time. */
function getSourceFields(
  { sourceEvent, officialText }: SourceSnapshot,
  now: Date,
  timeZone: string | null,
): Map<string, string> {
  const fields = new Map<string, string>([
    [t('drafts.sourceChange.field.event'), sourceEvent.event],
    [t('drafts.sourceChange.field.severity'), t(`common.severity.${officialText.severity}`)],
    [t('drafts.sourceChange.field.start'), formatDayAndTime(sourceEvent.startsAt, now, timeZone)],
    [t('drafts.sourceChange.field.end'), formatDayAndTime(sourceEvent.endsAt, now, timeZone)],
  ]);
  for (const section of parseTextSections(officialText.description ?? '')) {
    const label = section.label ?? t('drafts.sourceChange.field.description');
    fields.set(label, [fields.get(label), section.text].filter(Boolean).join('\n\n'));
  }
  if (officialText.instruction) {
    fields.set(t('drafts.sourceChange.field.instruction'), officialText.instruction);
  }
  return fields;
}

export function listSourceChanges(
  previousSource: SourceSnapshot,
  currentSource: SourceSnapshot,
  now: Date,
  timeZone: string | null,
): SourceChange[] {
  const previousFields = getSourceFields(previousSource, now, timeZone);
  const currentFields = getSourceFields(currentSource, now, timeZone);
  // Each reissue of a storm in progress starts at its own issue time, which is no news.
  const hasStarted = ({ sourceEvent }: SourceSnapshot): boolean =>
    new Date(sourceEvent.startsAt) <= now;
  const labels = new Set([...currentFields.keys(), ...previousFields.keys()]);
  if (hasStarted(previousSource) && hasStarted(currentSource)) {
    labels.delete(t('drafts.sourceChange.field.start'));
  }
  return [...labels]
    .map(label => ({
      label,
      previous: previousFields.get(label),
      current: currentFields.get(label),
    }))
    .filter(change => change.previous !== change.current);
}
