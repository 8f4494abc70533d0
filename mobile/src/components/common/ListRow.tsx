import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  subtitle?: string;
  /** The current setting, shown before the chevron. */
  value?: string;
  icon?: IconName;
  /** Drawn in place of an icon, such as an `Avatar` or an `IconTile`. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass `null` for none. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  ...props
}: ListRowProps): ReactElement {
  const chevron = props.onPress && <Icon name="chevron-right" size={20} />;
  const isValueStacked = useIsLargeText();
  const valueText = value ? (
    <Text variant="secondary" color="secondary" style={!isValueStacked && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon ? <Icon name={icon} color={isDestructive ? 'danger' : 'caption'} /> : leading}
      <View style={styles.text}>
        <Text weight={leading ? 'semibold' : 'regular'} color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {isValueStacked && valueText}
        {subtitle ? (
          <Text variant="caption" color="caption">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!isValueStacked && valueText}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!props.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...props} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface OptionRowProps extends Omit<ListRowProps, 'trailing' | 'role'> {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
}

const OPTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

export function OptionRow({ role, isSelected, ...props }: OptionRowProps): ReactElement {
  const icon = OPTION_ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={24} color={isSelected ? 'primary' : 'caption'} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: spacing.base,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
