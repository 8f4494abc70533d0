import type { Invite } from '@frostcall/contract';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { requestInvite } from '../../../api/auth';
import { toRequestError, type RequestErrorCode } from '../../../api/request-error';
import { Skeleton } from '../../../components/common/Skeleton';
import type { ScreenProps } from '../../../navigation/types';
import { useRuntime } from '../../../runtime/runtime';
import { AuthHeading } from '../AuthHeading';
import { AuthLayout } from '../AuthLayout';
import { LeaveButton } from '../LeaveButton';
import { AcceptInviteForm } from './AcceptInviteForm';
import { InviteProblem } from './InviteProblem';

export function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactElement {
  const { token } = route.params;
  return (
    <AuthLayout>
      {/* A second link replaces the parameters of the open screen. */}
      <InviteContent key={token} token={token} />
    </AuthLayout>
  );
}

function InviteContent({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useRuntime();
  const [invite, setInvite] = useState<Invite>();
  const [errorCode, setErrorCode] = useState<RequestErrorCode>();

  const loadInvite = useCallback(() => {
    setErrorCode(undefined);
    requestInvite(apiClient, token).then(setInvite, (error: unknown) =>
      setErrorCode(toRequestError(error).code),
    );
  }, [apiClient, token]);
  useEffect(loadInvite, [loadInvite]);

  if (errorCode) return <InviteProblem code={errorCode} onRetry={loadInvite} />;
  if (invite) return <AcceptInviteForm token={token} invite={invite} onRefused={setErrorCode} />;
  return (
    <>
      <AuthHeading title={t('auth.invite.loading')} />
      <Skeleton cardCount={1} />
      <LeaveButton />
    </>
  );
}
