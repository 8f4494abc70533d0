import type { FeedStatus } from '@frostcall/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../i18n/format-time';
import { darkTheme } from '../../theme/themes';
import { spacing } from '../../theme/tokens';
import { Text } from '../common/Text';
import { useWeatherStatus } from './useWeatherStatus';

const AGE_REFRESH_INTERVAL_MS = 10_000;
const DOT_SIZE = 8;

/** The header is navy in both themes. */
const DOT_COLORS = {
  healthy: darkTheme.tones.success.text,
  stale: darkTheme.tones.warning.text,
  unknown: darkTheme.colors.caption,
};

function StatusRow({
  state,
  text,
}: {
  state: keyof typeof DOT_COLORS;
  text: string;
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[state] }]} />
      <Text variant="secondary" color="onHeader" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function describeFeed(t: TFunction, feed: FeedStatus, serverNow: Date): string {
  const source = t(`weather.source.${feed.source}`);
  if (!feed.lastSuccessAt) return t('weather.status.neverAnswered', { source });

  const secondCount = Math.round((serverNow.getTime() - Date.parse(feed.lastSuccessAt)) / 1000);
  const age =
    secondCount > 0 && secondCount < 60
      ? t('weather.secondsAgo', { count: secondCount })
      : formatRelativeTime(feed.lastSuccessAt, serverNow);
  return t(feed.isStale ? 'weather.status.stale' : 'weather.status.checked', { source, age });
}

/** When each weather source last answered, for the navy header of the Drafts Queue. */
export function WeatherStatusLine(): ReactElement {
  const { t } = useTranslation();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const { status, receivedAt, isUnavailable } = useWeatherStatus();

  if (isUnavailable) return <StatusRow state="unknown" text={t('weather.status.unavailable')} />;
  if (!status) return <StatusRow state="unknown" text={t('weather.status.loading')} />;

  const serverNow = new Date(Date.parse(status.checkedAt) + now.getTime() - receivedAt);
  return (
    <View style={styles.rows}>
      {status.feeds.map(feed => (
        <StatusRow
          key={feed.source}
          state={feed.isStale ? 'stale' : 'healthy'}
          text={describeFeed(t, feed, serverNow)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs / 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  text: { flexShrink: 1 },
});
