import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import type { ColorName, Theme } from '../../theme/themes';
import { radius, sizes, spacing } from '../../theme/tokens';
import { InlineIcon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'text';
type ButtonTone = 'primary' | 'success' | 'danger' | 'neutral';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  tone?: ButtonTone;
  icon?: IconName;
  /** For a button inside a card or a row. */
  isCompact?: boolean;
  isLoading?: boolean;
}

const FILL_COLORS: Record<ButtonTone, ColorName> = {
  primary: 'primaryFill',
  success: 'successFill',
  danger: 'dangerFill',
  neutral: 'headerStart',
};

function getSurfaceStyle(
  { colors, tones }: Theme,
  variant: ButtonVariant,
  tone: ButtonTone,
): ViewStyle {
  switch (variant) {
    case 'filled':
      return { backgroundColor: colors[FILL_COLORS[tone]] };
    case 'tinted':
      return { backgroundColor: tones[tone].tint };
    case 'outlined':
      return { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
    case 'text':
      return {};
  }
}

export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const toneColor = tone === 'neutral' ? 'text' : tone;
  const color = variant === 'filled' ? 'onFill' : toneColor;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
      style={[
        styles.button,
        isCompact && styles.compact,
        getSurfaceStyle(theme, variant, tone),
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={theme.colors[color]} />}
      {!isLoading && icon && <InlineIcon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text
        variant={isCompact ? 'secondary' : 'button'}
        weight="semibold"
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, gap: spacing.xs },
  label: { flexShrink: 1 },
});
