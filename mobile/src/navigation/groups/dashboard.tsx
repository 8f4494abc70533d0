import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { CheckInDashboardScreen } from '../../screens/dashboard/CheckInDashboardScreen';
import { AlertRecordScreen } from '../../screens/dashboard/record/AlertRecordScreen';
import { Stack } from '../stack';

export function renderDashboardScreens(t: TFunction): ReactElement {
  return (
    <>
      <Stack.Screen
        name="CheckInDashboard"
        component={CheckInDashboardScreen}
        options={{ title: t('dashboard.title') }}
      />
      <Stack.Screen
        name="AlertRecord"
        component={AlertRecordScreen}
        options={{ title: t('dashboard.record.title') }}
      />
    </>
  );
}
