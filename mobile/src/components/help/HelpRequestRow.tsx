import type { HelpRequest } from '@frostcall/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime } from '../../i18n/format-time';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session-slice';
import { createThemedStyles } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import { Avatar } from '../common/Avatar';
import { Text } from '../common/Text';
import { useIsLargeText } from '../common/useIsLargeText';
import { HelpActions } from './HelpActions';

/** The request's fields are separate props, so a refetch that returns equal values renders nothing. */
interface HelpRequestRowProps extends HelpRequest {
  isFirst: boolean;
  isLast: boolean;
  /** Names the site and the alert, for a list that spans alerts. */
  hasOrigin?: boolean;
  onResolve: (request: HelpRequest) => void;
}

/** One unresolved request. Adjacent rows form one red card. */
export const HelpRequestRow = memo(function HelpRequestRow({
  isFirst,
  isLast,
  hasOrigin,
  onResolve,
  ...request
}: HelpRequestRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const ownUserId = useAppSelector(state => selectAccount(state)?.user.id);
  const { displayName, note, response, handledAt } = request;
  const isOwnRequest = request.userId === ownUserId;
  const now = new Date();

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isLargeText && <Avatar name={displayName} variant="danger" />}
      <View style={styles.content}>
        <View style={!isLargeText && styles.titleLine}>
          <Text weight="semibold" tone="danger" style={!isLargeText && styles.title}>
            {isOwnRequest
              ? t('dashboard.help.youNeedHelp')
              : t('dashboard.help.needsHelp', { name: displayName })}
          </Text>
          <Text variant="caption" tone="danger" style={!isLargeText && styles.time}>
            {formatTime(request.requestedAt, now)}
          </Text>
        </View>
        {hasOrigin && (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {t('dashboard.help.origin', { site: request.siteName, title: request.alertTitle })}
          </Text>
        )}
        {note ? <Text variant="secondary">{note}</Text> : null}
        {response && response !== 'need_help' && (
          <Text variant="secondary" color="secondary">
            {t('dashboard.help.laterResponse', { response: t(`common.response.${response}`) })}
          </Text>
        )}
        {handledAt && (
          <Text variant="secondary" weight="medium" color="secondary" aria-live="polite">
            {request.handledBy === ownUserId
              ? t('dashboard.help.handledByYou', { time: formatTime(handledAt, now) })
              : t('dashboard.help.handledByLead', {
                  name: request.leadName ?? t('dashboard.help.unknownLead'),
                  time: formatTime(handledAt, now),
                })}
          </Text>
        )}
        <HelpActions request={request} isOwnRequest={isOwnRequest} onResolve={onResolve} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.md,
    backgroundColor: `${tones.danger.tint}99`,
    borderColor: `${colors.dangerFill}59`,
    borderWidth: 1,
    borderBottomWidth: 0,
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  time: { maxWidth: '35%', textAlign: 'right' },
}));
