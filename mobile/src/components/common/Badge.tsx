import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ToneName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
  /** Drawn in place of an icon. */
  leading?: ReactNode;
}

export function Badge({ label, tone = 'neutral', icon, leading }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon ? <InlineIcon name={icon} size={14} tone={tone} /> : leading}
      <Text variant="caption" weight="semibold" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
