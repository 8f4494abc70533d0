import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { radius, sizes, spacing } from '../../theme/tokens';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `radio` is one filter among several. A `checkbox` toggles on its own and shows a tick. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  icon,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isCheckbox = role === 'checkbox';
  const selectedColor = isCheckbox ? 'primary' : 'onFill';
  const color = isSelected ? selectedColor : 'secondary';
  const iconName = isCheckbox && isSelected ? 'check' : icon;

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      hitSlop={{ top: 5, bottom: 5 }}
      style={[
        styles.chip,
        isCheckbox && styles.checkbox,
        isSelected && (isCheckbox ? styles.checked : styles.selected),
      ]}
    >
      {iconName && <InlineIcon name={iconName} size={16} color={color} />}
      <Text
        variant="secondary"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of filter chips that scrolls to the edges of a screen with the standard padding. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    minHeight: sizes.chip,
    maxWidth: 260,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkbox: { paddingHorizontal: 11, gap: spacing.xs },
  selected: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
  checked: { backgroundColor: tones.primary.tint, borderColor: tones.primary.tint },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.base, marginVertical: -5 },
  rowContent: { paddingHorizontal: spacing.base, paddingVertical: 5, gap: spacing.sm },
}));
