import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { Logo } from '../../components/common/Logo';
import { Text } from '../../components/common/Text';
import { useDevice } from '../../device/device-context';
import { useTheme } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';

export function SplashScreen(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { LinearGradient } = useDevice();
  return (
    <LinearGradient colors={[colors.headerStart, colors.headerEnd]} style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo />
      <Text variant="display" color="onHeader">
        {t('common.appName')}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
