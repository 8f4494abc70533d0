import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { APP_VERSION } from '../../app-version';
import { IconTile } from '../../components/common/Avatar';
import { EmergencyCall } from '../../components/common/EmergencyCall';
import { ListGroup } from '../../components/common/ListGroup';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { spacing } from '../../theme/tokens';

const TOPICS = [
  { name: 'emergency', icon: 'phone-alert-outline' },
  { name: 'delivery', icon: 'clock-alert-outline' },
  { name: 'relayed', icon: 'weather-snowy-heavy' },
  { name: 'affiliation', icon: 'bank-outline' },
  { name: 'location', icon: 'crosshairs-gps' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen>
      <EmergencyCall />
      <ListGroup>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} style={styles.topic}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <Text role="heading" weight="semibold">
                {t(`account.about.${name}.title`)}
              </Text>
              <Text variant="secondary" color="secondary">
                {t(`account.about.${name}.text`)}
              </Text>
            </View>
          </View>
        ))}
      </ListGroup>
      <Text variant="caption" color="caption" isCentered>
        {t('account.version', { version: APP_VERSION })}
      </Text>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.base },
  text: { flex: 1, gap: 2 },
});
