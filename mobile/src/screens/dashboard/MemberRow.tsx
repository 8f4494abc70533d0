import type { DashboardRow } from '@frostcall/contract';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RESPONSE_STYLES } from '../../components/alerts/response-styles';
import { Avatar } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { GroupedItem } from '../../components/common/GroupedItem';
import { Text } from '../../components/common/Text';
import { useIsLargeText } from '../../components/common/useIsLargeText';
import { formatTime } from '../../i18n/format-time';
import { spacing } from '../../theme/tokens';

/** The row's fields are separate props, so a refetch that returns equal values renders nothing. */
interface MemberRowProps extends DashboardRow {
  isFirst: boolean;
  isLast: boolean;
}

function describeReach(t: TFunction, { receivedAt, emailedAt }: DashboardRow, now: Date): string {
  if (receivedAt) return t('dashboard.row.received', { time: formatTime(receivedAt, now) });
  if (emailedAt) return t('dashboard.row.emailed', { time: formatTime(emailedAt, now) });
  return t('dashboard.row.notReached');
}

function describeRow(t: TFunction, row: DashboardRow, now: Date): string {
  if (!row.updatedAt) return describeReach(t, row, now);
  const leadName = row.helpRequest?.leadName;
  const resolution = leadName
    ? t('dashboard.row.helpResolvedBy', { name: leadName })
    : t('dashboard.row.helpResolved');
  return [
    formatTime(row.updatedAt, now),
    row.helpRequest && resolution,
    !row.isSiteMember && t('dashboard.row.formerMember'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A member with no unresolved help request. */
export const MemberRow = memo(function MemberRow({
  isFirst,
  isLast,
  ...row
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { displayName, response, note } = row;
  const isResolved = response === 'need_help' && Boolean(row.helpRequest);
  const isUnreached = !response && !row.receivedAt && !row.emailedAt;

  return (
    <GroupedItem isFirst={isFirst} isLast={isLast}>
      <View accessible style={styles.row}>
        {!isLargeText && <Avatar name={displayName} />}
        <View style={styles.content}>
          <View style={[styles.text, isLargeText && styles.fullWidth]}>
            <Text weight="semibold">{displayName}</Text>
            <Text variant="caption" color="caption" tone={isUnreached ? 'warning' : undefined}>
              {describeRow(t, row, new Date())}
            </Text>
            {note ? (
              <Text variant="caption" color="secondary">
                {note}
              </Text>
            ) : null}
          </View>
          <View>
            {response ? (
              <Badge
                label={t(`common.response.${response}`)}
                tone={isResolved ? 'neutral' : RESPONSE_STYLES[response].tone}
                icon={RESPONSE_STYLES[response].selectedIcon}
              />
            ) : (
              <Badge label={t('dashboard.filter.no_response')} />
            )}
          </View>
        </View>
      </View>
    </GroupedItem>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    paddingHorizontal: spacing.base,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // With a long name or large text, the badge wraps below the text.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  fullWidth: { width: '100%' },
});
