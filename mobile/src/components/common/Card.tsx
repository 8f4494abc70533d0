import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import type { ToneName } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';

interface CardProps extends ViewProps {
  /** Draws the severity stripe on the leading edge. */
  stripeTone?: ToneName;
  hasPadding?: boolean;
}

export function Card({
  stripeTone,
  hasPadding = true,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View {...props} style={[styles.card, hasPadding && styles.padding, style]}>
      {children}
      {stripeTone && <View style={[styles.stripe, { backgroundColor: tones[stripeTone].text }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: cardShadow,
    overflow: 'hidden',
  },
  padding: { padding: spacing.base },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
