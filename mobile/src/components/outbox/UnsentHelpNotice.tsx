import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectHasUnsentHelp, selectOutboxItems } from '../../store/outbox-selectors';
import { isHelpRequest } from '../../store/outbox-slice';
import { selectIsSignedIn } from '../../store/session-slice';
import { createThemedStyles, ThemeContext } from '../../theme/theme-context';
import { lightTheme } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { callPhoneNumber } from '../common/EmergencyCall';
import { Text } from '../common/Text';

/** Shows the signed-in user's unsent help request, or anyone's while no one is signed in. */
export function UnsentHelpNotice(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasUnsentHelp = useAppSelector(state =>
    isSignedIn ? selectHasUnsentHelp(state) : selectOutboxItems(state).some(isHelpRequest),
  );
  if (!hasUnsentHelp) return null;

  return (
    <View role="alert" style={styles.notice}>
      <View style={styles.text}>
        <Text weight="bold" color="onFill" maxFontSizeMultiplier={1.5}>
          {t('alerts.outbox.unsentHelpTitle')}
        </Text>
        <Text variant="caption" weight="medium" color="onFill" maxFontSizeMultiplier={1.5}>
          {t(isSignedIn ? 'alerts.outbox.unsentHelpMessage' : 'alerts.outbox.signedOutHelpMessage')}
        </Text>
      </View>
      {/* The red fill is the same in both themes, and the dark tint would fade into it. */}
      <ThemeContext value={lightTheme}>
        <Button
          label={t('common.emergency.call')}
          variant="tinted"
          tone="danger"
          icon="phone"
          isCompact
          onPress={() => callPhoneNumber('911')}
        />
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.dangerFill,
  },
  text: { flex: 1 },
}));
