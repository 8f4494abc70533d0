import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { DeliveryStatus } from '../../components/delivery/DeliveryStatus';
import { spacing } from '../../theme/tokens';

/** The alert's delivery results and the link to its record. */
export const DeliveryAndRecord = memo(function DeliveryAndRecord({
  alertId,
}: {
  alertId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <DeliveryStatus alertId={alertId} />
      <ListGroup>
        <ListRow
          icon="history"
          title={t('dashboard.record.open')}
          subtitle={t('dashboard.record.openHint')}
          onPress={() => navigation.navigate('AlertRecord', { alertId })}
        />
      </ListGroup>
    </View>
  );
});

const styles = StyleSheet.create({ section: { gap: spacing.md, marginBottom: spacing.md } });
