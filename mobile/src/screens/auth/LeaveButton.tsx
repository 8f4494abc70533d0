import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../components/common/Button';
import { useAppSelector } from '../../store/hooks';
import { selectIsSignedIn } from '../../store/session-slice';

/** Returns to the first screen. An emailed link can open its screen while a user is signed in. */
export function LeaveButton({ variant = 'text' }: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  return (
    <Button
      label={t(isSignedIn ? 'auth.backToApp' : 'auth.backToSignIn')}
      variant={variant}
      onPress={() => navigation.reset({ routes: [{ name: isSignedIn ? 'Tabs' : 'SignIn' }] })}
    />
  );
}
