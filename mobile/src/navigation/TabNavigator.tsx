import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListDraftsQuery } from '../api/drafts';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlertFeedScreen } from '../screens/alerts/AlertFeedScreen';
import { DraftsQueueScreen } from '../screens/drafts/DraftsQueueScreen';
import { ManageScreen } from '../screens/management/ManageScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { useMapTheme } from '../screens/map/useMapTheme';
import { useAppSelector } from '../store/hooks';
import { selectIsLead } from '../store/session-slice';
import { useTheme } from '../theme/theme-context';
import { createTabBarOptions } from './tab-bar-options';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const appTheme = useTheme();
  const mapTheme = useMapTheme();
  const { bottom } = useSafeAreaInsets();
  const isLead = useAppSelector(selectIsLead);
  const { data: drafts = [] } = useListDraftsQuery(undefined, { skip: !isLead });
  const pendingCount = drafts.filter(draft => draft.status === 'pending').length;

  return (
    <Tabs.Navigator
      screenOptions={({ route, navigation }) => {
        const { routes, index } = navigation.getState();
        // The bar is part of the full-bleed map, so it follows the map's style there.
        const theme = routes[index]?.name === 'Map' ? mapTheme : appTheme;
        const title = t(`common.tabs.${route.name}`);
        return {
          headerShown: false,
          title,
          tabBarAccessibilityLabel: title,
          ...createTabBarOptions(route.name, theme, bottom),
        };
      }}
    >
      <Tabs.Screen name="Alerts" component={AlertFeedScreen} />
      {isLead && (
        <Tabs.Screen
          name="Drafts"
          component={DraftsQueueScreen}
          options={
            pendingCount > 0
              ? {
                  tabBarBadge: pendingCount,
                  tabBarAccessibilityLabel: t('common.tabs.draftsWaiting', { count: pendingCount }),
                }
              : undefined
          }
        />
      )}
      <Tabs.Screen name="Map" component={MapScreen} />
      {isLead && <Tabs.Screen name="Manage" component={ManageScreen} />}
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
