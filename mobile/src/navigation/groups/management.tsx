import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { PeopleImportScreen } from '../../screens/management/people-import/PeopleImportScreen';
import { PeopleScreen } from '../../screens/management/people/PeopleScreen';
import { PersonEditScreen } from '../../screens/management/people/PersonEditScreen';
import { PersonInviteScreen } from '../../screens/management/people/PersonInviteScreen';
import { RuleEditScreen } from '../../screens/management/sites/RuleEditScreen';
import { SiteEditScreen } from '../../screens/management/sites/SiteEditScreen';
import { SitesScreen } from '../../screens/management/sites/SitesScreen';
import { Stack } from '../stack';

export function renderManagementScreens(t: TFunction): ReactElement {
  return (
    <>
      <Stack.Screen
        name="Sites"
        component={SitesScreen}
        options={{ title: t('management.sites.title') }}
      />
      <Stack.Screen
        name="SiteEdit"
        component={SiteEditScreen}
        options={({ route }) => ({
          title: t(route.params?.siteId ? 'sites.edit.title' : 'sites.add'),
        })}
      />
      <Stack.Screen
        name="RuleEdit"
        component={RuleEditScreen}
        options={{ title: t('sites.rule.title') }}
      />
      <Stack.Screen
        name="People"
        component={PeopleScreen}
        options={{ title: t('management.people.title') }}
      />
      <Stack.Screen
        name="PersonEdit"
        component={PersonEditScreen}
        options={{ title: t('people.edit.title') }}
      />
      <Stack.Screen
        name="PersonInvite"
        component={PersonInviteScreen}
        options={{ title: t('people.invite.title') }}
      />
      <Stack.Screen
        name="PeopleImport"
        component={PeopleImportScreen}
        options={{ title: t('people.import.title') }}
      />
    </>
  );
}
