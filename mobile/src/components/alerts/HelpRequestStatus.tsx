import type { OwnHelpRequest } from '@frostcall/contract';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { EmergencyCall } from '../common/EmergencyCall';
import { Notice } from '../common/Notice';

/** What became of a help request that reached the server. */
export function HelpRequestStatus({ request }: { request: OwnHelpRequest }): ReactElement {
  const { status, leadName, hasRecipients } = request;
  const acknowledgedTitle = leadName
    ? t('alerts.help.acknowledged', { leadName })
    : t('alerts.help.acknowledgedByUnknown');
  useAnnouncement(status === 'acknowledged' ? acknowledgedTitle : null);

  if (status === 'resolved') {
    const title = leadName
      ? t('alerts.help.resolved', { leadName })
      : t('alerts.help.resolvedByUnknown');
    return <Notice icon="check-circle-outline" title={title} />;
  }
  if (status === 'acknowledged') {
    return (
      <Notice
        tone="success"
        icon="account-check-outline"
        title={acknowledgedTitle}
        message={t('alerts.help.acknowledgedHint')}
      />
    );
  }
  if (hasRecipients) {
    return (
      <Notice
        tone="primary"
        icon="send-check-outline"
        title={t('alerts.help.open')}
        message={t('alerts.help.openHint')}
      />
    );
  }
  return (
    <View style={styles.stack}>
      <Notice
        tone="danger"
        title={t('alerts.help.noRecipients')}
        message={t('alerts.help.noRecipientsHint')}
      />
      <EmergencyCall />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: spacing.sm } });
