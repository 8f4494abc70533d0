import type { FeedStatus } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '../../i18n/format-time';
import { Notice } from '../common/Notice';
import { useWeatherStatus } from './useWeatherStatus';

function FeedNotice({ feed, now }: { feed: FeedStatus; now: Date }): ReactElement {
  const { t } = useTranslation();
  const consequence = feed.lastSuccessAt
    ? t('weather.outage.missingSince', { time: formatTime(feed.lastSuccessAt, now) })
    : t('weather.outage.missing');
  return (
    <Notice
      tone="danger"
      icon="weather-cloudy-alert"
      title={t(`weather.outage.title.${feed.source}`)}
      message={`${consequence} ${t(`weather.outage.advice.${feed.source}`)}`}
    />
  );
}

/** Warns of each reason why the Drafts Queue may be missing drafts. Renders nothing when there is none. */
export function WeatherOutageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { status } = useWeatherStatus();
  if (!status) return null;

  const [siteName] = status.uncoveredSiteNames;
  const count = status.uncoveredSiteNames.length;
  return (
    <>
      {status.feeds
        .filter(feed => feed.isStale)
        .map(feed => (
          <FeedNotice key={feed.source} feed={feed} now={new Date(status.checkedAt)} />
        ))}
      {siteName !== undefined && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          title={t('weather.uncovered.title', { count, siteName })}
          message={t('weather.uncovered.message', { count })}
        />
      )}
    </>
  );
}
