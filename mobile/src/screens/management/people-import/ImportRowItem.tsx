import type { ImportRow } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Text } from '../../../components/common/Text';
import { spacing } from '../../../theme/tokens';
import { getCategory, getProblem } from './import-categories';

const CATEGORY_TONES = {
  skipped: 'danger',
  invited: 'success',
  updated: 'primary',
  unchanged: 'neutral',
} as const;

interface ImportRowItemProps {
  row: ImportRow;
  siteNames: Map<string, string>;
}

export function ImportRowItem({ row, siteNames }: ImportRowItemProps): ReactElement {
  const { t } = useTranslation();
  const category = getCategory(row);
  const problem = getProblem(row);
  const details = [
    t('people.import.line', { lineNumber: row.lineNumber }),
    row.role && t(`common.role.${row.role}`),
    row.siteIds.flatMap(id => siteNames.get(id) ?? []).join('; '),
  ];
  return (
    <View accessible style={styles.row}>
      <Text variant="secondary" weight="semibold" numberOfLines={2}>
        {row.email || t('people.import.noEmail')}
      </Text>
      <View style={styles.result}>
        <Badge label={t(`people.import.categories.${category}`)} tone={CATEGORY_TONES[category]} />
        <Text variant="caption" color="caption" numberOfLines={4} style={styles.details}>
          {details.filter(Boolean).join(' · ')}
        </Text>
      </View>
      {problem && (
        <Text variant="secondary" color="danger">
          {t(`people.import.problems.${problem}`, { value: row.invalidValue ?? '' })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.base, paddingVertical: spacing.md, gap: spacing.xs },
  result: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  details: { flex: 1 },
});
