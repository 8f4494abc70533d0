import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../api/account';
import { useDevice } from '../../device/device-context';
import { getErrorMessage } from '../../i18n/error-message';
import { requestNotificationPermission } from '../../notifications/request-permission';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasRequestedPermission,
  selectIsPermissionMissing,
} from '../../store/notifications-slice';
import { selectAccount } from '../../store/session-slice';
import { Icon } from '../common/Icon';
import { Divider } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { showToast } from '../common/Toast';

function PermissionHint(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications } = useDevice();
  const hasRequested = useAppSelector(selectHasRequestedPermission);
  return (
    <ListRow
      leading={<Icon name="bell-alert-outline" tone="warning" />}
      title={t('notifications.setting.enable')}
      subtitle={t(
        hasRequested ? 'notifications.setting.blocked' : 'notifications.setting.notAsked',
      )}
      onPress={() =>
        void (hasRequested
          ? notifications.openSettings()
          : dispatch(requestNotificationPermission()))
      }
    />
  );
}

/** The account's notification switch, and a hint while the phone blocks notifications. */
export function NotificationSetting(): ReactElement {
  const { t } = useTranslation();
  const savedValue = useAppSelector(selectAccount)?.user.notificationsEnabled ?? false;
  const isPermissionMissing = useAppSelector(selectIsPermissionMissing);
  const [updateAccount, { isLoading, originalArgs }] = useUpdateAccountMutation();
  const isOn = isLoading ? Boolean(originalArgs?.notificationsEnabled) : savedValue;

  async function saveSetting(notificationsEnabled: boolean): Promise<void> {
    const { error } = await updateAccount({ notificationsEnabled });
    if (error) showToast('error', getErrorMessage(error));
  }

  return (
    <>
      <SwitchRow
        icon="bell-outline"
        title={t('notifications.setting.title')}
        subtitle={t(isOn ? 'notifications.setting.on' : 'notifications.setting.off')}
        isOn={isOn}
        disabled={isLoading}
        onChange={value => void saveSetting(value)}
      />
      {isOn && isPermissionMissing && (
        <>
          <Divider />
          <PermissionHint />
        </>
      )}
    </>
  );
}
