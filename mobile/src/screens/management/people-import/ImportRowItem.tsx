import type { ImportRow } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { Text } from '../../../components/common/Text';
import { listStyles } from '../list-styles';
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
    <View accessible style={listStyles.row}>
      <View style={listStyles.rowText}>
        <Text variant="secondary" weight="semibold" numberOfLines={2}>
          {row.email || t('people.import.noEmail')}
        </Text>
        <Text variant="caption" color="caption" numberOfLines={4}>
          {details.filter(Boolean).join(' · ')}
        </Text>
        {problem && (
          <Text variant="caption" color="danger">
            {t(`people.import.problems.${problem}`, { value: row.invalidValue ?? '' })}
          </Text>
        )}
      </View>
      <View>
        <Badge label={t(`people.import.categories.${category}`)} tone={CATEGORY_TONES[category]} />
      </View>
    </View>
  );
}
