import type { Person } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useResendInviteMutation } from '../../../api/people';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { showToast } from '../../../components/common/Toast';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useNow } from '../../../hooks/useNow';
import { getErrorMessage } from '../../../i18n/error-message';
import { formatDayAndTime } from '../../../i18n/format-time';
import { spacing } from '../../../theme/tokens';
import { getDisplayStatus } from './person-display';

/** The state of an open invite, with Resend. Renders nothing for anyone else. */
export function InviteCard({ person }: { person: Person }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useIsOnline();
  const [resendInvite, { isLoading }] = useResendInviteMutation();
  if (!person.inviteExpiresAt) return null;
  const isExpired = getDisplayStatus(person, now) === 'expired';

  async function handleResend(): Promise<void> {
    const { error } = await resendInvite(person.id);
    if (error) showToast('error', getErrorMessage(error));
    else showToast('success', t('people.invite.sent', { email: person.email }));
  }

  return (
    <Card style={styles.card}>
      <Text variant="secondary" color="secondary">
        {t(isExpired ? 'people.invite.expired' : 'people.invite.validUntil', {
          time: formatDayAndTime(person.inviteExpiresAt, now),
        })}
      </Text>
      <Button
        isCompact
        label={t('people.invite.resend')}
        icon="email-sync-outline"
        variant={isExpired ? 'filled' : 'tinted'}
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={() => void handleResend()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
