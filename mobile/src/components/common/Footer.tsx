import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** Holds a screen's main action within thumb reach, clear of the home bar. */
export function Footer({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : bottom;
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.base,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
