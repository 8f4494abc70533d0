import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateAccountMutation } from '../../api/account';
import { SwitchRow } from '../../components/common/SwitchRow';
import { showToast } from '../../components/common/Toast';
import { useDevice } from '../../device/device-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { biometricSettingChanged, selectIsBiometricEnabled } from '../../store/session-slice';
import { BIOMETRY_ICONS } from '../auth/lock/biometry-icons';
import { useBiometryType } from '../auth/lock/useBiometryType';

export function BiometricSetting({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometrics } = useDevice();
  const biometryType = useBiometryType();
  const isEnabled = useAppSelector(selectIsBiometricEnabled);
  const [updateAccount] = useUpdateAccountMutation();

  async function changeSetting(shouldEnable: boolean): Promise<void> {
    if (shouldEnable) {
      const result = await biometrics.showPrompt(
        t('account.biometrics.prompt'),
        t('common.cancel'),
      );
      if (result === 'failed') showToast('error', t('account.biometrics.failed'));
      if (result !== 'succeeded') return;
    }
    dispatch(biometricSettingChanged({ userId, isEnabled: shouldEnable }));
    // The device's own setting drives the lock, so a failure of this request changes nothing.
    void updateAccount({ biometricEnabled: shouldEnable });
  }

  return (
    <SwitchRow
      icon={BIOMETRY_ICONS[biometryType ?? 'Biometrics']}
      title={t(`auth.unlockWith.${biometryType ?? 'Biometrics'}`)}
      subtitle={biometryType === null ? t('account.biometrics.unavailable') : undefined}
      isOn={isEnabled}
      disabled={!biometryType && !isEnabled}
      onChange={shouldEnable => void changeSetting(shouldEnable)}
    />
  );
}
