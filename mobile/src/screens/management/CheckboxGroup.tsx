import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup, SectionTitle } from '../../components/common/ListGroup';
import { OptionRow } from '../../components/common/ListRow';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { spacing } from '../../theme/tokens';

export interface CheckboxOption {
  value: string;
  title: string;
  subtitle?: string;
}

interface CheckboxGroupProps extends PropsWithChildren {
  title: string;
  options: CheckboxOption[];
  /** Can hold values that are not among `options`. They are kept. */
  values: string[];
  onChange: (values: string[]) => void;
  /** Limits the rows that are rendered. "Select all" still covers every option. */
  maxRowCount?: number;
}

/** A titled group of checkboxes with "Select all". `children` go between the title and the rows. */
export function CheckboxGroup({
  title,
  options,
  values,
  onChange,
  maxRowCount,
  children,
}: CheckboxGroupProps): ReactElement {
  const { t } = useTranslation();
  const selectedValues = new Set(values);
  const areAllSelected = options.every(option => selectedValues.has(option.value));
  const bulkAction = areAllSelected ? 'clear' : 'selectAll';

  function setSelected(changedOptions: CheckboxOption[], isSelected: boolean): void {
    const nextValues = new Set(values);
    for (const { value } of changedOptions) {
      if (isSelected) nextValues.add(value);
      else nextValues.delete(value);
    }
    // A fixed order lets the form see that unticking and ticking again changed nothing.
    onChange([...nextValues].sort());
  }

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <View style={styles.title}>
          <SectionTitle>{title}</SectionTitle>
        </View>
        {options.length > 1 && (
          <Touchable
            aria-label={t(`sites.selection.${bulkAction}Label`, { title })}
            hitSlop={14}
            onPress={() => setSelected(options, !areAllSelected)}
          >
            <Text variant="secondary" weight="semibold" color="primary">
              {t(`sites.selection.${bulkAction}`)}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
      {options.length > 0 && (
        <ListGroup>
          {options.slice(0, maxRowCount).map(option => (
            <OptionRow
              key={option.value}
              role="checkbox"
              title={option.title}
              subtitle={option.subtitle}
              isSelected={selectedValues.has(option.value)}
              onPress={() => setSelected([option], !selectedValues.has(option.value))}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
