import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/runtime';
import { SplashScreen } from '../screens/auth/SplashScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsLead, selectIsSignedIn } from '../store/session-slice';
import { useTheme } from '../theme/theme-context';
import type { Theme } from '../theme/themes';
import { fonts } from '../theme/tokens';
import { renderAccountScreens } from './groups/account';
import { renderAlertScreens } from './groups/alerts';
import { renderAuthScreens } from './groups/auth';
import { renderChannelScreens } from './groups/channels';
import { renderDashboardScreens } from './groups/dashboard';
import { renderDraftScreens } from './groups/drafts';
import { renderManagementScreens } from './groups/management';
import { createLinking } from './linking';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.primaryFill,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { apiUrl, navigationRef } = useRuntime();
  const theme = useTheme();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isLead = useAppSelector(selectIsLead);
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinking(apiUrl, isSignedIn), [apiUrl, isSignedIn]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      linking={linking}
      fallback={<SplashScreen />}
    >
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTitleAlign: 'center',
          headerTitleStyle: { fontSize: 17 },
          headerTintColor: theme.colors.text,
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: t('common.back'),
        }}
      >
        {isSignedIn && (
          <>
            <Stack.Screen
              name="Tabs"
              component={TabNavigator}
              options={{ headerShown: false, title: t('common.appName') }}
            />
            {renderAlertScreens(t)}
            {renderAccountScreens(t)}
          </>
        )}
        {isLead && (
          <>
            {renderDraftScreens(t)}
            {renderDashboardScreens(t)}
            {renderManagementScreens(t)}
            {renderChannelScreens(t)}
          </>
        )}
        {renderAuthScreens(isSignedIn)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
