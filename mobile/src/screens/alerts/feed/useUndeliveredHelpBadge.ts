import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabParamList } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectHasUnsentHelp, selectRejectedItems } from '../../../store/outbox-selectors';
import { isHelpRequest } from '../../../store/outbox-slice';
import { useTheme } from '../../../theme/theme-context';

/** Marks the Alerts tab while a help request is unsent or rejected, so it shows on every tab. */
export function useUndeliveredHelpBadge(): void {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList>>();
  const hasUndeliveredHelp = useAppSelector(
    state => selectHasUnsentHelp(state) || selectRejectedItems(state).some(isHelpRequest),
  );

  useEffect(() => {
    navigation.setOptions({
      tabBarBadge: hasUndeliveredHelp ? '!' : undefined,
      tabBarBadgeStyle: { top: 0, color: colors.onFill, backgroundColor: colors.dangerFill },
      tabBarAccessibilityLabel: t(
        hasUndeliveredHelp ? 'alerts.outbox.unsentHelpTab' : 'common.tabs.Alerts',
      ),
    });
  }, [navigation, hasUndeliveredHelp, colors, t]);
}
