import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestErrorCode } from '../../../api/request-error';
import { Button } from '../../../components/common/Button';
import type { IconName } from '../../../components/common/Icon';
import { AuthOutcome } from '../AuthHeading';
import { LeaveButton } from '../LeaveButton';

const PROBLEM_ICONS = {
  invite_invalid: 'link-variant-off',
  invite_expired: 'clock-alert-outline',
  invite_used: 'account-check-outline',
  not_set_up: 'domain-off',
  other_membership_active: 'account-switch-outline',
} satisfies Partial<Record<RequestErrorCode, IconName>>;

/** True for an error that a retry cannot fix. */
export function isInviteRefusal(code: RequestErrorCode): code is keyof typeof PROBLEM_ICONS {
  return code in PROBLEM_ICONS;
}

interface InviteProblemProps {
  code: RequestErrorCode;
  onRetry: () => void;
}

export function InviteProblem({ code, onRetry }: InviteProblemProps): ReactElement {
  const { t } = useTranslation();
  if (isInviteRefusal(code)) {
    return (
      <>
        <AuthOutcome
          icon={PROBLEM_ICONS[code]}
          title={t(`auth.invite.problems.${code}`)}
          message={t(code === 'not_set_up' ? 'auth.notSetUp.detail' : `errors.${code}`)}
        />
        <LeaveButton variant="filled" />
      </>
    );
  }
  return (
    <>
      <AuthOutcome
        icon="cloud-alert-outline"
        title={t('auth.invite.loadFailed')}
        message={t(`errors.${code}`)}
      />
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      <LeaveButton />
    </>
  );
}
