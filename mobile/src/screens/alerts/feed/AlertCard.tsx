import { getAlertPhase, type SentAlert } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertSummary } from '../../../components/alerts/AlertSummary';
import { CheckInBadge } from '../../../components/alerts/CheckInBadge';
import { CheckInButtons } from '../../../components/alerts/CheckInButtons';
import { HelpRequestStatus } from '../../../components/alerts/HelpRequestStatus';
import { RESPONSE_STYLES } from '../../../components/alerts/response-styles';
import { useCheckInState } from '../../../components/alerts/useCheckInState';
import { Badge } from '../../../components/common/Badge';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/ListGroup';
import { Touchable } from '../../../components/common/Touchable';
import { useNow } from '../../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { submitCheckIn } from '../../../store/outbox-thunks';
import { selectIsLead } from '../../../store/session-slice';
import { spacing } from '../../../theme/tokens';
import { ViewCheckInsRow } from '../ViewCheckInsRow';

interface AlertCardProps {
  alert: SentAlert;
  onRequestHelp: (alert: SentAlert) => void;
}

export const AlertCard = memo(function AlertCard({
  alert,
  onRequestHelp,
}: AlertCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLead = useAppSelector(selectIsLead);
  const checkInState = useCheckInState(alert);
  const phase = getAlertPhase(alert, useNow());
  const isInEffect = phase === 'upcoming' || phase === 'active';

  return (
    <Card stripeTone={alert.severity} hasPadding={false}>
      <Touchable
        accessibilityHint={t('alerts.feed.openAlert')}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        style={styles.summary}
      >
        <AlertSummary alert={alert} />
        {checkInState && <CheckInBadge state={checkInState} />}
        {!checkInState && phase === 'ended' && <Badge label={t('alerts.checkIn.none')} />}
      </Touchable>
      {checkInState?.helpRequest && (
        <View style={styles.section}>
          <HelpRequestStatus request={checkInState.helpRequest} />
          {checkInState.helpRequest.status !== 'resolved' && checkInState.response !== 'safe' && (
            <Button
              label={t('alerts.help.safeNow')}
              variant="outlined"
              tone="success"
              icon={RESPONSE_STYLES.safe.icon}
              isCompact
              onPress={() => void dispatch(submitCheckIn({ alertId: alert.id, response: 'safe' }))}
            />
          )}
        </View>
      )}
      {!checkInState && isInEffect && (
        <View style={styles.section}>
          <CheckInButtons alertId={alert.id} isCompact onRequestHelp={() => onRequestHelp(alert)} />
        </View>
      )}
      {isLead && (
        <>
          <Divider />
          <ViewCheckInsRow alertId={alert.id} />
        </>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { padding: spacing.base, gap: 10 },
  section: {
    gap: spacing.sm,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.base,
    paddingBottom: spacing.base,
  },
});
