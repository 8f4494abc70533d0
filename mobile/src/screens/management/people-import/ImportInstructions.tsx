import { LIMITS } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../../components/common/Avatar';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { MAX_FILE_MEGABYTES } from './usePeopleImport';

const COLUMNS = [
  { name: 'email', icon: 'email-outline' },
  { name: 'sites', icon: 'map-marker-outline' },
  { name: 'role', icon: 'shield-account-outline' },
] as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View>
        <Text role="heading" variant="heading">
          {t('people.import.heading')}
        </Text>
        <Text variant="secondary" color="secondary">
          {t('people.import.introduction')}
        </Text>
      </View>
      <ListGroup title={t('people.import.columnsTitle')}>
        {COLUMNS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`people.import.columns.${name}.title`)}
            subtitle={t(`people.import.columns.${name}.description`)}
          />
        ))}
      </ListGroup>
      <Text variant="secondary" color="secondary">
        {t('people.import.limits', {
          rowCount: LIMITS.importRowCount,
          megabyteCount: MAX_FILE_MEGABYTES,
        })}
      </Text>
    </>
  );
}
