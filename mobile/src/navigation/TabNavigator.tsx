import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListDraftsQuery } from '../api/drafts';
import { Icon, type IconName } from '../components/common/Icon';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AlertFeedScreen } from '../screens/alerts/AlertFeedScreen';
import { DraftsQueueScreen } from '../screens/drafts/DraftsQueueScreen';
import { ManageScreen } from '../screens/management/ManageScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { useAppSelector } from '../store/hooks';
import { selectIsLead } from '../store/session-slice';
import { createThemedStyles, useTheme } from '../theme/theme-context';
import { fonts } from '../theme/tokens';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();
const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Alerts: { focused: 'bell', unfocused: 'bell-outline' },
  Drafts: { focused: 'text-box-edit', unfocused: 'text-box-edit-outline' },
  Map: { focused: 'map', unfocused: 'map-outline' },
  Manage: { focused: 'cog', unfocused: 'cog-outline' },
  Account: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

function TabIcon({
  name,
  isFocused,
}: {
  name: keyof TabParamList;
  isFocused: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.icon}>
      {isFocused && <View style={styles.indicator} />}
      <Icon
        name={TAB_ICONS[name][isFocused ? 'focused' : 'unfocused']}
        size={25}
        color={isFocused ? 'primary' : 'caption'}
      />
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isLead = useAppSelector(selectIsLead);
  const { data: drafts = [] } = useListDraftsQuery(undefined, { skip: !isLead });
  const pendingCount = drafts.filter(draft => draft.status === 'pending').length;

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => <TabIcon name={route.name} isFocused={focused} />,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.caption,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, backgroundColor: colors.surface },
      })}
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

const useStyles = createThemedStyles(({ colors }) => ({
  icon: { height: 28, alignItems: 'center', justifyContent: 'flex-end' },
  indicator: {
    position: 'absolute',
    top: -6,
    width: 40,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
    backgroundColor: colors.primary,
  },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  badge: { top: 0, color: colors.onFill, fontFamily: fonts.semibold, fontSize: 11 },
}));
