import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MAX_UNLOCK_FAILURE_COUNT, unlockWithBiometrics } from '../../../store/session-lock-thunks';
import { selectAccount, selectUnlockFailureCount } from '../../../store/session-slice';
import { SignOutSheet } from '../../account/SignOutSheet';
import { AuthHeading } from '../AuthHeading';
import { AuthLayout } from '../AuthLayout';
import { useAndroidBack } from '../useAndroidBack';
import { BIOMETRY_ICONS } from './biometry-icons';
import { PasswordUnlockForm } from './PasswordUnlockForm';
import { useBiometryType } from './useBiometryType';

interface LockScreenProps {
  isInBackground: boolean;
  onUnlocked: () => void;
}

const exitApp = (): void => BackHandler.exitApp();

export function LockScreen({ isInBackground, onUnlocked }: LockScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const email = useAppSelector(selectAccount)?.user.email ?? '';
  const failureCount = useAppSelector(selectUnlockFailureCount);
  const biometryType = useBiometryType();
  const [isPasswordChosen, setIsPasswordChosen] = useState(false);
  const [isPrompting, setIsPrompting] = useState(false);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const isPasswordShown = isPasswordChosen || biometryType === null;
  // Back would otherwise reach the navigator behind the lock.
  useAndroidBack(exitApp);

  const showPrompt = useCallback(async () => {
    setIsPasswordChosen(false);
    setIsPrompting(true);
    if (await dispatch(unlockWithBiometrics(t('auth.lock.prompt'), t('common.cancel')))) {
      onUnlocked();
    }
    setIsPrompting(false);
  }, [dispatch, onUnlocked, t]);

  // iOS mounts the app for a background fetch too, where a prompt cannot be shown.
  const hasPrompted = useRef(false);
  useEffect(() => {
    if (hasPrompted.current || !biometryType || isInBackground) return;
    hasPrompted.current = true;
    void showPrompt();
  }, [biometryType, isInBackground, showPrompt]);

  return (
    <AuthLayout isEmergencyPinned>
      <AuthHeading
        title={t('auth.lock.title')}
        message={
          isPasswordShown ? t('auth.lock.passwordMessage', { email }) : t('auth.lock.message')
        }
      />
      {failureCount > 0 && (
        <Notice
          tone="danger"
          message={t('auth.lock.attemptsLeft', { count: MAX_UNLOCK_FAILURE_COUNT - failureCount })}
        />
      )}
      {isPasswordShown && <PasswordUnlockForm onUnlocked={onUnlocked} />}
      {biometryType && (
        <Button
          label={t(`auth.unlockWith.${biometryType}`)}
          icon={BIOMETRY_ICONS[biometryType]}
          variant={isPasswordShown ? 'outlined' : 'filled'}
          isLoading={isPrompting}
          onPress={() => void showPrompt()}
        />
      )}
      <View style={styles.secondaryActions}>
        {!isPasswordShown && (
          <Button
            label={t('auth.lock.usePassword')}
            variant="text"
            onPress={() => setIsPasswordChosen(true)}
          />
        )}
        <Button
          label={t('account.signOut.action')}
          variant="text"
          onPress={() => setIsSignOutVisible(true)}
        />
      </View>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
