import { CHANNEL_TEST_VALIDITY_DAYS, type Channel } from '@frostcall/contract';
import { differenceInDays } from 'date-fns/differenceInDays';
import { t } from 'i18next';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTestChannelMutation } from '../../api/channels';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FieldError } from '../../components/common/FieldError';
import { Text } from '../../components/common/Text';
import { describeFailure } from '../../components/delivery/channel-display';
import { ChannelHeading } from '../../components/delivery/ChannelHeading';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { getErrorMessage } from '../../i18n/error-message';
import { formatDayAndTime } from '../../i18n/format-time';
import { spacing } from '../../theme/tokens';
import { ChannelMenu } from './ChannelMenu';

interface TestSummary {
  badge: ComponentProps<typeof Badge>;
  detail?: string;
}

function summarizeLastTest(channel: Channel, now: Date, isJustTested: boolean): TestSummary {
  const { type, lastTestAt, lastTestResult, lastTestFailureCause: cause } = channel;
  if (!lastTestAt) return { badge: { label: t('channels.test.never') } };

  const time = formatDayAndTime(lastTestAt, now);
  if (lastTestResult === 'failed') {
    const label = t('channels.test.failed', { time });
    return {
      badge: { label, tone: 'danger', icon: 'alert-circle-outline' },
      detail: cause ? describeFailure(type, cause, channel.lastTestFailedAddresses) : undefined,
    };
  }
  const dayCount = differenceInDays(now, lastTestAt);
  if (dayCount >= CHANNEL_TEST_VALIDITY_DAYS) {
    const label = t('channels.test.outdated', { count: dayCount });
    return {
      badge: { label, tone: 'warning', icon: 'clock-alert-outline' },
      detail: t('channels.test.outdatedHint'),
    };
  }
  return {
    badge: { label: t('channels.test.ok', { time }), tone: 'success', icon: 'check' },
    // Teams confirms only that its workflow started.
    detail: type === 'teams' && isJustTested ? t('channels.test.teamsHint') : undefined,
  };
}

export function ChannelCard({ channel }: { channel: Channel }): ReactElement {
  const isOnline = useIsOnline();
  const [testChannel, { isLoading, isSuccess, error }] = useTestChannelMutation();
  const { badge, detail } = summarizeLastTest(channel, useNow(), isSuccess);
  useAnnouncement(isSuccess ? [badge.label, detail].filter(Boolean).join('. ') : null);

  return (
    <Card style={styles.card}>
      <ChannelHeading
        type={channel.type}
        target={channel.target}
        trailing={<ChannelMenu channel={channel} />}
      />
      <View style={styles.testRow}>
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
        <Button
          isCompact
          variant="tinted"
          label={t('channels.test.send')}
          aria-label={t('channels.test.sendTo', { name: t(`channels.type.${channel.type}`) })}
          isLoading={isLoading}
          disabled={!isOnline}
          onPress={() => void testChannel(channel.id)}
          style={styles.button}
        />
      </View>
      {detail ? (
        <Text variant="secondary" color={badge.tone === 'danger' ? 'danger' : 'secondary'}>
          {detail}
        </Text>
      ) : null}
      <FieldError message={error && getErrorMessage(error)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  testRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // The button keeps its size beside the badge, and fills the row when it wraps.
  badge: { flexGrow: 100, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
