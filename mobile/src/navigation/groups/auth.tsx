import type { ReactElement } from 'react';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { Stack } from '../stack';

export function renderAuthScreens(isSignedIn: boolean): ReactElement {
  return (
    <Stack.Group screenOptions={{ headerShown: false }}>
      {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
    </Stack.Group>
  );
}
