import type { HelpRequest } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useListHelpRequestsQuery } from '../../api/check-ins';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppSelector } from '../../store/hooks';
import { selectIsLead } from '../../store/session-slice';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { OfflineActionNotice } from '../common/QueryStates';
import { Text } from '../common/Text';
import { HelpRequestRow } from './HelpRequestRow';
import { useResolveSheet } from './useResolveSheet';

const INITIAL_ROW_COUNT = 3;
const ADDITIONAL_ROW_COUNT = 20;

/** Requests that no lead has taken come first, and the longest wait first among them. */
function compareUrgency(first: HelpRequest, second: HelpRequest): number {
  return (
    Number(second.status === 'open') - Number(first.status === 'open') ||
    Date.parse(first.requestedAt) - Date.parse(second.requestedAt)
  );
}

/** The unresolved help requests of all alerts. Renders nothing when there are none. */
export function OpenHelpRequests(): ReactElement | null {
  const { t } = useTranslation();
  const isLead = useAppSelector(selectIsLead);
  const isOnline = useIsOnline();
  const {
    data: requests = [],
    error,
    refetch,
  } = useListHelpRequestsQuery(undefined, { skip: !isLead });
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const { openResolveSheet, resolveSheet } = useResolveSheet();
  const heading =
    requests.length > 0 ? t('dashboard.help.heading', { count: requests.length }) : null;
  useAnnouncement(heading);

  const visibleRequests = [...requests].sort(compareUrgency).slice(0, maxRowCount);
  const nextRowCount = Math.min(requests.length - maxRowCount, ADDITIONAL_ROW_COUNT);

  return (
    <>
      {isOnline && error && (
        <Notice
          tone="danger"
          message={t('dashboard.help.loadFailed')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      )}
      {heading && (
        <View style={styles.section}>
          <Text role="heading" variant="overline" tone="danger">
            {heading}
          </Text>
          <View>
            {visibleRequests.map((request, index) => (
              <HelpRequestRow
                key={request.id}
                {...request}
                hasOrigin
                isFirst={index === 0}
                isLast={index === visibleRequests.length - 1}
                onResolve={openResolveSheet}
              />
            ))}
          </View>
          {nextRowCount > 0 && (
            <Button
              isCompact
              variant="tinted"
              tone="danger"
              label={t('dashboard.help.showMore', { count: nextRowCount })}
              onPress={() => setMaxRowCount(maxRowCount + ADDITIONAL_ROW_COUNT)}
            />
          )}
          <OfflineActionNotice message={t('dashboard.help.offline')} />
        </View>
      )}
      {resolveSheet}
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
