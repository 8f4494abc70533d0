import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyCall } from '../../components/common/EmergencyCall';
import { FormScrollView } from '../../components/common/FormScrollView';
import { Logo, SnowflakeWatermark } from '../../components/common/Logo';
import { Text } from '../../components/common/Text';
import { useIsKeyboardVisible } from '../../components/common/useIsKeyboardVisible';
import { useDevice } from '../../device/device-context';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';

/** Below this window height, divided by the font scale, the brand shrinks to one line. */
const MIN_LARGE_BRAND_HEIGHT = 720;

function Brand({ isLarge }: { isLarge: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { LinearGradient } = useDevice();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[colors.headerStart, colors.headerEnd]}
      style={[styles.gradient, isLarge && styles.grow]}
    >
      <View style={styles.watermark}>
        <SnowflakeWatermark size={isLarge ? 230 : 130} />
      </View>
      <View style={[styles.brand, !isLarge && styles.row, { paddingTop: top + spacing.sm }]}>
        <Logo size={isLarge ? 88 : 36} />
        <Text
          variant={isLarge ? 'display' : 'heading'}
          color="onHeader"
          maxFontSizeMultiplier={1.2}
        >
          {t('common.appName')}
        </Text>
        {isLarge && (
          <Text variant="secondary" color="onHeaderSecondary" isCentered>
            {t('common.tagline')}
          </Text>
        )}
      </View>
    </LinearGradient>
  );
}

interface AuthLayoutProps extends PropsWithChildren {
  /** Keeps the emergency notice, with a call button, in view while the content scrolls. */
  isEmergencyPinned?: boolean;
}

/** The frame of every screen before the tabs: the brand, a sheet and the emergency notice. */
export function AuthLayout({ isEmergencyPinned, children }: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isBrandLarge = !isKeyboardVisible && height / fontScale >= MIN_LARGE_BRAND_HEIGHT;
  const isFooterFixed = isEmergencyPinned && !isKeyboardVisible;

  const footer = (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, spacing.base) }]}>
      {isEmergencyPinned && <EmergencyCall />}
      <Text
        variant="caption"
        color="caption"
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.notice}
      >
        {t('common.emergency.notice')}
      </Text>
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Brand isLarge={isBrandLarge} />
      <View style={[styles.sheet, isBrandLarge ? styles.sheetBelowLargeBrand : styles.grow]}>
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.grow}>
          <View style={styles.content}>{children}</View>
          {!isFooterFixed && footer}
        </FormScrollView>
        {isFooterFixed && footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  grow: { flexGrow: 1 },
  gradient: { flexShrink: 0, justifyContent: 'center', overflow: 'hidden' },
  watermark: { position: 'absolute', right: -44, bottom: -12 },
  brand: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: radius.sheet + spacing.base,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  sheet: {
    flexShrink: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  sheetBelowLargeBrand: { minHeight: '56%' },
  content: { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  notice: { alignSelf: 'center', maxWidth: 332 },
}));
