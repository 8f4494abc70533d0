import type { HelpRequest } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAcknowledgeHelpRequestMutation } from '../../api/check-ins';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getErrorMessage } from '../../i18n/error-message';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { callPhoneNumber } from '../common/EmergencyCall';
import { showToast } from '../common/Toast';

interface HelpActionsProps {
  request: HelpRequest;
  /** A lead's own request must be taken by another lead. */
  isOwnRequest: boolean;
  onResolve: (request: HelpRequest) => void;
}

export function HelpActions({ request, isOwnRequest, onResolve }: HelpActionsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [acknowledgeRequest, { isLoading }] = useAcknowledgeHelpRequestMutation();
  const { id, status, phone, displayName: name } = request;

  async function handleAcknowledge(): Promise<void> {
    const { error } = await acknowledgeRequest(id);
    if (error) showToast('error', getErrorMessage(error));
  }

  return (
    <View style={styles.row}>
      {status === 'open' && !isOwnRequest ? (
        <Button
          isCompact
          tone="danger"
          label={t('dashboard.help.acknowledge')}
          aria-label={t('dashboard.help.acknowledgeLabel', { name })}
          isLoading={isLoading}
          disabled={!isOnline}
          onPress={() => void handleAcknowledge()}
          style={styles.mainButton}
        />
      ) : (
        <Button
          isCompact
          variant="outlined"
          tone="neutral"
          icon="check"
          label={t('dashboard.help.resolve')}
          aria-label={t('dashboard.help.resolveLabel', { name })}
          disabled={!isOnline}
          onPress={() => onResolve(request)}
          style={styles.mainButton}
        />
      )}
      {phone && !isOwnRequest ? (
        <Button
          isCompact
          variant="outlined"
          tone="danger"
          icon="phone"
          label={t('dashboard.help.call')}
          aria-label={t('dashboard.help.callLabel', { name })}
          onPress={() => callPhoneNumber(phone)}
          style={styles.callButton}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  mainButton: { flexGrow: 3 },
  callButton: { flexGrow: 1 },
});
