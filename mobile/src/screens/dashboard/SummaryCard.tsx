import type { Dashboard } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { useTheme } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { ResponseRing } from './ResponseRing';
import { getTotalCount, SEGMENTS } from './ring-segments';

export function SummaryCard({ dashboard }: { dashboard: Dashboard }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { alertTitle, siteName, counts, invitedCount } = dashboard;

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text weight="semibold" numberOfLines={2}>
          {alertTitle}
        </Text>
        <Text variant="caption" color="caption">
          {t('dashboard.summary', {
            site: siteName,
            people: t('common.peopleCount', { count: getTotalCount(counts) }),
          })}
        </Text>
      </View>
      <View style={styles.chart}>
        <ResponseRing counts={counts} />
        <View style={styles.legend}>
          {SEGMENTS.map(({ response, color }) => {
            const label = t(`dashboard.filter.${response}`);
            const value = counts[response];
            return (
              <View
                key={response}
                accessible
                aria-label={t('dashboard.countLabel', { label, value })}
                style={styles.legendRow}
              >
                <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
                <Text variant="secondary" color="secondary" style={styles.legendLabel}>
                  {label}
                </Text>
                <Text variant="secondary" weight="bold">
                  {t('dashboard.number', { value })}
                </Text>
              </View>
            );
          })}
        </View>
      </View>
      {invitedCount > 0 && (
        <Text variant="caption" color="caption">
          {t('dashboard.invited', { count: invitedCount })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.base,
  },
  legend: { flexGrow: 1, gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  legendLabel: { flexGrow: 1, flexShrink: 1 },
});
