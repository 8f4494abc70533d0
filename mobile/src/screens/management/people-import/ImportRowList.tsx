import type { ImportRow, Site } from '@frostcall/contract';
import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { GroupedItem } from '../../../components/common/GroupedItem';
import { spacing } from '../../../theme/tokens';
import { listStyles } from '../list-styles';
import { groupRows, type ImportCategory } from './import-categories';
import { ImportRowItem } from './ImportRowItem';

type FilterName = ImportCategory | 'all';

interface ImportRowListProps extends PropsWithChildren {
  rows: ImportRow[];
  sites: Site[];
}

/** The result of each row, with a filter by result. `children` scroll above it. */
export function ImportRowList({ rows, sites, children }: ImportRowListProps): ReactElement {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<FilterName>('all');
  const siteNames = useMemo(() => new Map(sites.map(site => [site.id, site.name])), [sites]);
  const rowsByFilter = useMemo(() => {
    const groups = groupRows(rows);
    return { all: Object.values(groups).flat(), ...groups };
  }, [rows]);
  const visibleRows = rowsByFilter[filterName];

  return (
    <FlatList
      data={visibleRows}
      keyExtractor={row => String(row.lineNumber)}
      renderItem={({ item, index }) => (
        <GroupedItem isFirst={index === 0} isLast={index === visibleRows.length - 1}>
          <ImportRowItem row={item} siteNames={siteNames} />
        </GroupedItem>
      )}
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={
        <View style={[listStyles.header, styles.header]}>
          {children}
          <ChipRow>
            {(Object.keys(rowsByFilter) as FilterName[])
              .filter(name => rowsByFilter[name].length > 0)
              .map(name => (
                <Chip
                  key={name}
                  label={t('people.import.categoryCount', {
                    category: t(`people.import.categories.${name}`),
                    count: rowsByFilter[name].length,
                  })}
                  isSelected={name === filterName}
                  onPress={() => setFilterName(name)}
                />
              ))}
          </ChipRow>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
