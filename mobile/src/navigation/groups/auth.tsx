import type { ReactElement } from 'react';
import { AcceptInviteScreen } from '../../screens/auth/accept-invite/AcceptInviteScreen';
import { ForgotPasswordScreen } from '../../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/sign-in/SignInScreen';
import { Stack } from '../stack';

/** Emailed links open in either state. The changing key closes these screens on sign-in. */
export function renderAuthScreens(isSignedIn: boolean): ReactElement {
  return (
    <Stack.Group
      navigationKey={isSignedIn ? 'signed-in' : 'signed-out'}
      screenOptions={{ headerShown: false }}
    >
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="AcceptInvite" component={AcceptInviteScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Group>
  );
}
