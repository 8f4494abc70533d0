import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { AboutScreen } from '../../screens/account/AboutScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { ProfileEditScreen } from '../../screens/account/ProfileEditScreen';
import { Stack } from '../stack';

export function renderAccountScreens(t: TFunction): ReactElement {
  return (
    <>
      <Stack.Screen
        name="ProfileEdit"
        component={ProfileEditScreen}
        options={{ title: t('account.profile.title') }}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={{ title: t('account.about.title') }}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={DeleteAccountScreen}
        options={{ title: t('account.delete.title') }}
      />
    </>
  );
}
