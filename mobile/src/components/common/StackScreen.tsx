import { useHeaderHeight } from '@react-navigation/elements';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';
import { FormScrollView } from './FormScrollView';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface StackScreenProps extends PropsWithChildren {
  /** Stays above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a virtualized list, which scrolls by itself. */
  isScrollable?: boolean;
}

/** The body of a screen below the native stack header. */
export function StackScreen({
  footer,
  isScrollable = true,
  children,
}: StackScreenProps): ReactElement {
  const { isDark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const headerHeight = useHeaderHeight();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = footer || isKeyboardVisible ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.fill}
    >
      <FocusedStatusBar isOnDarkBackground={isDark} />
      {isScrollable ? (
        <FormScrollView
          contentContainerStyle={[styles.content, { paddingBottom: spacing.base + bottomInset }]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fill, { marginBottom: bottomInset }]}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.base, paddingTop: spacing.sm, gap: spacing.base },
});
