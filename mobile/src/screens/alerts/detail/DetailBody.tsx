import { getAlertPhase, type SentAlertDetail } from '@frostcall/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HelpRequestStatus } from '../../../components/alerts/HelpRequestStatus';
import { TextSections } from '../../../components/alerts/TextSections';
import { useCheckInState } from '../../../components/alerts/useCheckInState';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { StaleDataNotice, type QueryState } from '../../../components/common/QueryStates';
import { DeliveryStatus } from '../../../components/delivery/DeliveryStatus';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../store/hooks';
import { selectIsLead } from '../../../store/session-slice';
import { ViewCheckInsRow } from '../ViewCheckInsRow';
import { AlertSource } from './AlertSource';

export function DetailBody({
  alert,
  query,
}: {
  alert: SentAlertDetail;
  query: QueryState;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLead = useAppSelector(selectIsLead);
  const helpRequest = useCheckInState(alert)?.helpRequest;
  const hasEnded = getAlertPhase(alert, useNow()) === 'ended' && alert.kind !== 'all_clear';
  const { replacedByAlertId } = alert;

  return (
    <>
      {helpRequest && <HelpRequestStatus request={helpRequest} />}
      <StaleDataNotice query={query} />
      {replacedByAlertId && (
        <Notice
          tone="warning"
          icon="update"
          title={t('alerts.detail.replacedNotice')}
          action={{
            label: t('alerts.detail.openReplacement'),
            onPress: () =>
              navigation.dispatch(
                StackActions.replace('AlertDetail', { alertId: replacedByAlertId }),
              ),
          }}
        />
      )}
      {hasEnded && <Notice icon="clock-check-outline" title={t('alerts.detail.endedNotice')} />}
      {isLead && (
        <ListGroup>
          <ViewCheckInsRow alertId={alert.id} />
        </ListGroup>
      )}
      <TextSections text={alert.body} />
      <AlertSource alert={alert} isLoading={query.isFetching && !query.error} />
      {isLead && <DeliveryStatus alertId={alert.id} />}
    </>
  );
}
