import {
  EVENT_TYPES,
  meetsMinSeverity,
  ratedSeveritySchema,
  type RatedSeverity,
} from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common/Chip';
import { SectionTitle } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';

interface MinSeverityFieldProps {
  minSeverity: RatedSeverity;
  eventTypes: string[];
  onChange: (minSeverity: RatedSeverity) => void;
}

export function MinSeverityField({
  minSeverity,
  eventTypes,
  onChange,
}: MinSeverityFieldProps): ReactElement {
  const { t } = useTranslation();
  const filteredNames = EVENT_TYPES.filter(
    ({ name, typicalSeverity }) =>
      eventTypes.includes(name) && !meetsMinSeverity(typicalSeverity, minSeverity),
  ).map(eventType => eventType.name);
  const warning =
    filteredNames.length > 0
      ? t('sites.rule.filteredNotice', {
          count: filteredNames.length,
          severity: t(`common.severity.${minSeverity}`),
          names: filteredNames.join(', '),
        })
      : null;
  useAnnouncement(warning);

  return (
    <View style={styles.field}>
      <SectionTitle>{t('sites.rule.minSeverity')}</SectionTitle>
      <View role="radiogroup" aria-label={t('sites.rule.minSeverity')} style={styles.chips}>
        {ratedSeveritySchema.options.map(severity => (
          <Chip
            key={severity}
            label={t(`common.severity.${severity}`)}
            isSelected={severity === minSeverity}
            onPress={() => onChange(severity)}
          />
        ))}
      </View>
      <Text variant="caption" color="caption">
        {t('sites.rule.minSeverityHint')}
      </Text>
      {warning && <Notice tone="warning" icon="filter-outline" message={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: 10 },
});
