import {
  EVENT_TYPES,
  meetsMinSeverity,
  type EventType,
  type RatedSeverity,
} from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/common/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../../store/session-slice';
import { CheckboxGroup, type CheckboxOption } from '../CheckboxGroup';

const GROUPS = [...new Set(EVENT_TYPES.map(eventType => eventType.group))];

interface EventTypeGroupsProps {
  eventTypes: string[];
  minSeverity: RatedSeverity;
  onChange: (eventTypes: string[]) => void;
}

export function EventTypeGroups({
  eventTypes,
  minSeverity,
  onChange,
}: EventTypeGroupsProps): ReactElement {
  const { t } = useTranslation();
  const hasPublicAlerts = useAppSelector(selectAccount)?.organization.publicAlertsEnabled;

  function toOption({ name, typicalSeverity }: EventType): CheckboxOption {
    if (typicalSeverity === 'Unknown') return { value: name, title: name };
    const subtitleKey = meetsMinSeverity(typicalSeverity, minSeverity)
      ? 'sites.rule.typicalSeverity'
      : 'sites.rule.filteredSeverity';
    const severity = t(`common.severity.${typicalSeverity}`);
    return { value: name, title: name, subtitle: t(subtitleKey, { severity }) };
  }

  return (
    <>
      {GROUPS.map(group => (
        <CheckboxGroup
          key={group}
          title={t(`sites.rule.groups.${group}`)}
          options={EVENT_TYPES.filter(eventType => eventType.group === group).map(toOption)}
          values={eventTypes}
          onChange={onChange}
        >
          {group === 'public' && !hasPublicAlerts && (
            <Text variant="caption" color="caption">
              {t('sites.rule.publicAlertsOff')}
            </Text>
          )}
        </CheckboxGroup>
      ))}
    </>
  );
}
