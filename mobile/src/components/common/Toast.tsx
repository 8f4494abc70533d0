import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_STYLES = {
  success: { icon: 'check-circle', tone: 'success', durationMs: 3000 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 6000 },
  info: { icon: 'information', tone: 'primary', durationMs: 5000 },
} as const;
type ToastType = keyof typeof TOAST_STYLES;

/** Shows a short message and announces it to screen readers. An open sheet covers it. */
export function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_STYLES[type].durationMs });
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ type, text1 }: ToastConfigParams<unknown>): ReactElement | null {
  const styles = useStyles();
  const { icon, tone } = TOAST_STYLES[type as ToastType];
  if (!text1) return null;
  return (
    <View style={styles.toast}>
      <Icon name={icon} tone={tone} />
      <Text variant="secondary" weight="medium" style={styles.message}>
        {text1}
      </Text>
    </View>
  );
}

const renderToast = (params: ToastConfigParams<unknown>): ReactElement => <ToastCard {...params} />;
const toastConfig = { success: renderToast, error: renderToast, info: renderToast };

export function ToastHost(): ReactElement {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

const useStyles = createThemedStyles(({ colors, floatingShadow }) => ({
  toast: {
    width: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  message: { flex: 1 },
}));
