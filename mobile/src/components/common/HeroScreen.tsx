import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/device-context';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import { FocusedStatusBar } from './FocusedStatusBar';
import { SnowflakeWatermark } from './Logo';
import { Text } from './Text';

/** The navy header. The content below it overlaps its lower edge as a rounded sheet. */
export function HeroHeader({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { LinearGradient } = useDevice();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.gradient}>
      <View style={[styles.watermark, { top: top - spacing.sm }]}>
        <SnowflakeWatermark size={170} />
      </View>
      <View style={[styles.header, { paddingTop: top + spacing.md }]}>{children}</View>
    </LinearGradient>
  );
}

export function HeroSheet({ children }: PropsWithChildren): ReactElement {
  return <View style={useStyles().sheet}>{children}</View>;
}

/** A tab's root screen: a fixed navy header above a sheet whose content scrolls by itself. */
export function HeroScreen({
  header,
  children,
}: PropsWithChildren<{ header: ReactNode }>): ReactElement {
  return (
    <View style={useStyles().screen}>
      <FocusedStatusBar isOnDarkBackground />
      <HeroHeader>{header}</HeroHeader>
      <HeroSheet>{children}</HeroSheet>
    </View>
  );
}

export function HeroTitle({
  title,
  subtitle,
  action,
}: {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color="onHeader" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {action}
      </View>
      {subtitle ? (
        <Text
          variant="secondary"
          color="onHeaderSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1 },
  gradient: { flexShrink: 0, overflow: 'hidden' },
  watermark: { position: 'absolute', right: -32 },
  header: { paddingHorizontal: 20, paddingBottom: radius.sheet + spacing.base, gap: spacing.md },
  title: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
}));
