import type { MapAlert } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AlertSummary } from '../../components/alerts/AlertSummary';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Icon, type IconName } from '../../components/common/Icon';
import type { QueryState } from '../../components/common/QueryStates';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import type { CardItem } from './map-content';

function AlertCard({ alert }: { alert: MapAlert }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card stripeTone={alert.severity} hasPadding={false}>
      <Touchable
        accessibilityHint={t('map.card.openAlert')}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        style={styles.alert}
      >
        <AlertSummary alert={alert} maxLineCount={2} />
      </Touchable>
    </Card>
  );
}

interface StatusCardProps {
  /** Null shows a spinner. */
  icon: IconName | null;
  title: string;
  message?: string;
  action?: ReactNode;
}

function StatusCard({ icon, title, message, action }: StatusCardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.status}>
      <View style={styles.statusRow}>
        <View style={styles.iconTile}>
          {icon ? (
            <Icon name={icon} color="primary" />
          ) : (
            <ActivityIndicator color={colors.primary} />
          )}
        </View>
        <View style={styles.statusText}>
          <Text variant="cardTitle">{title}</Text>
          {message ? (
            <Text variant="secondary" color="secondary">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action}
    </Card>
  );
}

export function MapCard({ item }: { item: CardItem }): ReactElement {
  const { t } = useTranslation();
  if (item.type === 'alert') return <AlertCard alert={item.alert} />;
  return (
    <StatusCard
      icon={item.site.isHub ? 'domain' : 'map-marker-outline'}
      title={item.site.name}
      message={t('map.card.siteHasNoAlerts')}
    />
  );
}

export function NoAlertsCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <StatusCard
      icon="shield-check-outline"
      title={t('map.card.noAlertsTitle')}
      message={t('map.card.noAlertsMessage')}
    />
  );
}

/** Shown until the alerts have loaded, so that an empty map is never read as clear weather. */
export function PendingAlertsCard({ query }: { query: QueryState }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query.error) return <StatusCard icon={null} title={t('map.card.loading')} />;
  return (
    <StatusCard
      icon={isOnline ? 'cloud-alert-outline' : 'cloud-off-outline'}
      title={t('map.card.loadFailed')}
      message={isOnline ? getErrorMessage(query.error) : t('errors.network_error')}
      action={
        <Button
          isCompact
          variant="tinted"
          icon="refresh"
          label={t('common.retry')}
          isLoading={isOnline && query.isFetching}
          onPress={() => void query.refetch()}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  alert: { padding: spacing.base },
  status: { gap: spacing.md },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusText: { flex: 1 },
  iconTile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: tones.primary.tint,
  },
}));
