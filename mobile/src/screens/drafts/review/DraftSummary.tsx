import type { Draft } from '@frostcall/contract';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SeverityBadge } from '../../../components/alerts/SeverityBadge';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Notice } from '../../../components/common/Notice';
import { Text } from '../../../components/common/Text';
import { useNow } from '../../../hooks/useNow';
import { formatDayAndTime } from '../../../i18n/format-time';
import type { ToneName } from '../../../theme/themes';
import { spacing } from '../../../theme/tokens';

interface SummaryLine {
  icon: IconName;
  tone: ToneName;
  text: string;
}

function buildSummaryLines(t: TFunction, draft: Draft): SummaryLine[] {
  const { kind, replacedEvent: event, updateReasons, matchReason } = draft;
  const lines: SummaryLine[] = [];
  if (draft.status === 'held') {
    lines.push({ icon: 'pause-circle-outline', tone: 'neutral', text: t('drafts.summary.held') });
  }
  if (kind === 'all_clear') {
    lines.push({
      icon: 'check-circle-outline',
      tone: 'success',
      text: t('drafts.summary.allClear'),
    });
    return lines;
  }
  if (event) {
    const key = updateReasons.includes('upgraded') ? 'upgradedFrom' : 'replaces';
    lines.push({
      icon: 'arrow-up-circle-outline',
      tone: 'primary',
      text: t(`drafts.summary.${key}`, { event }),
    });
  }
  const reasons = updateReasons
    .filter(reason => !event || (reason !== 'upgraded' && reason !== 'other_event'))
    .map(reason => t(`drafts.summary.updateReason.${reason}`))
    .join(', ');
  if (reasons) {
    lines.push({ icon: 'update', tone: 'primary', text: t('drafts.summary.update', { reasons }) });
  }
  if (matchReason) {
    lines.push({
      icon: 'map-marker-radius-outline',
      tone: matchReason === 'county_outside_polygon' ? 'warning' : 'neutral',
      text: t(`drafts.summary.matchReason.${matchReason}`),
    });
  }
  return lines;
}

/** The source event, its period, and why the draft exists. */
export function DraftSummary({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { sourceEvent, siteName } = draft;
  const isAllClear = draft.kind === 'all_clear';
  const formatSiteTime = (time: string): string => formatDayAndTime(time, now, draft.siteTimeZone);

  return (
    <>
      <Card stripeTone={isAllClear ? 'success' : draft.severity} style={styles.card}>
        <View style={styles.header}>
          <Text role="heading" weight="semibold" style={styles.event}>
            {sourceEvent?.event ?? t('drafts.summary.ownMessage')}
          </Text>
          <View style={styles.badges}>
            {draft.kind === 'update' && <Badge label={t('drafts.badge.update')} tone="primary" />}
            {isAllClear ? (
              <Badge label={t('drafts.badge.allClear')} tone="success" icon="check" />
            ) : (
              <SeverityBadge severity={draft.severity} />
            )}
          </View>
        </View>
        <Text variant="secondary" color="secondary">
          {sourceEvent && !isAllClear
            ? t('drafts.summary.period', {
                siteName,
                start: formatSiteTime(sourceEvent.startsAt),
                end: formatSiteTime(sourceEvent.endsAt),
              })
            : siteName}
        </Text>
        {buildSummaryLines(t, draft).map(({ icon, tone, text }) => (
          <View key={icon} style={styles.line}>
            <Icon name={icon} size={18} tone={tone} />
            <Text
              variant="secondary"
              weight={tone === 'neutral' ? 'regular' : 'medium'}
              tone={tone}
              style={styles.lineText}
            >
              {text}
            </Text>
          </View>
        ))}
      </Card>
      {draft.unlistedAt ? (
        <Notice
          tone="warning"
          icon="help-circle-outline"
          title={t('drafts.summary.unlistedTitle')}
          message={t('drafts.summary.unlistedMessage', { time: formatSiteTime(draft.unlistedAt) })}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  event: { flexShrink: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
});
