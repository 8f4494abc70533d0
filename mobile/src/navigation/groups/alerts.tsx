import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { AlertDetailScreen } from '../../screens/alerts/AlertDetailScreen';
import { ReportIssueScreen } from '../../screens/report-issue/ReportIssueScreen';
import { Stack } from '../stack';

export function renderAlertScreens(t: TFunction): ReactElement {
  return (
    <>
      <Stack.Screen
        name="AlertDetail"
        component={AlertDetailScreen}
        options={{ title: t('alerts.detail.title'), headerShown: false }}
      />
      <Stack.Screen
        name="ReportIssue"
        component={ReportIssueScreen}
        options={{ title: t('issueReport.title') }}
      />
    </>
  );
}
