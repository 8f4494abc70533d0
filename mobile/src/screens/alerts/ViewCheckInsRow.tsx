import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';

/** A lead's way to an alert's Check-in Dashboard. */
export function ViewCheckInsRow({ alertId }: { alertId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-multiple-check-outline"
      title={t('alerts.viewCheckIns')}
      onPress={() => navigation.navigate('CheckInDashboard', { alertId })}
    />
  );
}
