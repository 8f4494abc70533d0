import type { Person } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../../../components/common/Avatar';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { useIsLargeText } from '../../../components/common/useIsLargeText';
import { listStyles } from '../list-styles';
import { getPersonName } from './person-display';
import { PersonBadges } from './PersonBadges';

export function PersonRow({ person, isSelf }: { person: Person; isSelf: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const name = getPersonName(person);
  return (
    <Touchable
      style={listStyles.row}
      onPress={() => navigation.navigate('PersonEdit', { personId: person.id })}
    >
      {!isLargeText && <Avatar name={name} />}
      <View style={listStyles.rowText}>
        <Text weight="semibold" numberOfLines={person.displayName || isLargeText ? 2 : 1}>
          {isSelf ? t('people.you', { name }) : name}
        </Text>
        {person.displayName !== null && (
          <Text variant="caption" color="caption" numberOfLines={1}>
            {person.email}
          </Text>
        )}
        <PersonBadges person={person} />
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}
