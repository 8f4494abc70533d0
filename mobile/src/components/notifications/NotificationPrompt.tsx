import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { requestNotificationPermission } from '../../notifications/request-permission';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { promptDismissed, selectShouldPromptForPermission } from '../../store/notifications-slice';
import { selectAccount } from '../../store/session-slice';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Explains the permission before the system asks for it, which iOS does only once. */
export function NotificationPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const shouldPrompt = useAppSelector(selectShouldPromptForPermission);
  const isEnabled = useAppSelector(selectAccount)?.user.notificationsEnabled;
  if (!shouldPrompt || !isEnabled) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="bell-ring-outline" />
        <View style={styles.text}>
          <Text role="heading" weight="semibold">
            {t('notifications.prompt.title')}
          </Text>
          <Text variant="secondary" color="secondary">
            {t('notifications.prompt.message')}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          isCompact
          label={t('notifications.prompt.accept')}
          onPress={() => void dispatch(requestNotificationPermission())}
          style={styles.action}
        />
        <Button
          isCompact
          variant="outlined"
          tone="neutral"
          label={t('notifications.prompt.decline')}
          onPress={() => dispatch(promptDismissed())}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
