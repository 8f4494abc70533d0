import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/common/Icon';
import { ThemeContext } from '../theme/theme-context';
import type { Theme } from '../theme/themes';
import { fonts } from '../theme/tokens';
import type { TabParamList } from './types';

const TAB_BAR_HEIGHT = 56;

const TAB_ICONS: Record<keyof TabParamList, { focused: IconName; unfocused: IconName }> = {
  Alerts: { focused: 'bell', unfocused: 'bell-outline' },
  Drafts: { focused: 'text-box-edit', unfocused: 'text-box-edit-outline' },
  Map: { focused: 'map', unfocused: 'map-outline' },
  Manage: { focused: 'cog', unfocused: 'cog-outline' },
  Account: { focused: 'account-circle', unfocused: 'account-circle-outline' },
};

/** The look of the tab `name` and of the bar, drawn in `theme`. */
export function createTabBarOptions(
  name: keyof TabParamList,
  theme: Theme,
  bottomInset: number,
): BottomTabNavigationOptions {
  const { colors } = theme;
  return {
    tabBarIcon: ({ focused }) => (
      <ThemeContext value={theme}>
        <View style={styles.icon}>
          {focused && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          <Icon
            name={TAB_ICONS[name][focused ? 'focused' : 'unfocused']}
            size={25}
            color={focused ? 'primary' : 'caption'}
          />
        </View>
      </ThemeContext>
    ),
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.caption,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: [styles.badge, { color: colors.onFill }],
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + bottomInset,
      backgroundColor: colors.surface,
      borderColor: colors.border,
    },
  };
}

const styles = StyleSheet.create({
  icon: { height: 28, alignItems: 'center', justifyContent: 'flex-end' },
  indicator: {
    position: 'absolute',
    top: -6,
    width: 40,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 16 },
  badge: { top: 0, fontFamily: fonts.semibold, fontSize: 11 },
});
