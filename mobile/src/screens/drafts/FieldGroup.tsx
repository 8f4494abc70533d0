import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { spacing } from '../../theme/tokens';

/** A label in the style of a text field's, above other controls. */
export function FieldGroup({
  label,
  children,
}: PropsWithChildren<{ label: string }>): ReactElement {
  return (
    <View style={styles.group}>
      <Text variant="secondary" weight="medium" color="secondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** Chips that wrap, so that every choice is visible. */
export function ChipGroup({
  role,
  label,
  children,
}: PropsWithChildren<{ role: 'group' | 'radiogroup'; label: string }>): ReactElement {
  return (
    <FieldGroup label={label}>
      <View role={role} aria-label={label} style={styles.chips}>
        {children}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm + 2 },
});
