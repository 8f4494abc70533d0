import { t } from 'i18next';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { EmergencyCall } from './EmergencyCall';
import { EmptyState } from './EmptyState';

function CrashScreen({ onReload }: { onReload: () => void }): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{ label: t('common.crash.action'), icon: 'refresh', onPress: onReload }}
        />
      </ScrollView>
      <EmergencyCall />
    </SafeAreaView>
  );
}

/** Replaces a crashed screen with a way to remount the app from its first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onReload={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, padding: spacing.base, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
