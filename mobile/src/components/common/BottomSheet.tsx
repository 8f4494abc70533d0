import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, KeyboardAvoidingView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenObscured } from '../../hooks/useIsScreenObscured';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import { FormScrollView } from './FormScrollView';
import { Text } from './Text';
import { useDragToClose } from './useDragToClose';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

const ANIMATION_DURATION_MS = 220;

export interface BottomSheetProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called for a tap on the backdrop, a drag, Android's Back button and a change of screen. */
  onClose: () => void;
  /** Called after the closing animation. iOS can present another sheet only from then on. */
  onHidden?: () => void;
  title: string;
  message?: string;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** The only user of react-native-modal. */
export function BottomSheet({
  isVisible,
  onClose,
  onHidden,
  title,
  message,
  footer,
  children,
}: BottomSheetProps): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const durationMs = useReduceMotion() ? 1 : ANIMATION_DURATION_MS;
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const { translateY, panHandlers } = useDragToClose(onClose);

  // A notification or a link can open another screen, which the native modal would cover.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isVisible) return navigation?.addListener('blur', onClose);
  }, [isVisible, navigation, onClose]);

  // A native modal would be drawn above the lock screen, so a sheet behind it has no animation.
  const isObscured = useIsScreenObscured();
  const isHiddenEventPending = useRef(false);
  function emitHidden(): void {
    if (!isHiddenEventPending.current) return;
    isHiddenEventPending.current = false;
    onHidden?.();
  }
  useEffect(() => {
    if (isVisible) isHiddenEventPending.current = true;
    else if (isObscured) emitHidden();
  });
  if (isObscured) return null;

  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={emitHidden}
      backdropColor={colors.backdrop}
      backdropOpacity={0.55}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + spacing.base }]}
      >
        <Animated.View
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: Math.max(bottomInset, spacing.base), transform: [{ translateY }] },
          ]}
        >
          <View {...panHandlers} hitSlop={{ top: spacing.lg }}>
            <View style={styles.handle} />
          </View>
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <View style={styles.header}>
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {message ? <Text color="secondary">{message}</Text> : null}
            </View>
            {children}
          </FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    margin: 10,
    borderRadius: 3,
    backgroundColor: colors.track,
  },
  content: {
    paddingHorizontal: 20,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
  header: { gap: 6 },
  footer: { paddingHorizontal: 20, paddingTop: spacing.sm, gap: spacing.sm },
}));
