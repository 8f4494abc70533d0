import type { Person } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/common/Badge';
import { spacing } from '../../../theme/tokens';
import { getDisplayStatus } from './person-display';

const STATUS_BADGES = {
  active: { tone: 'success', icon: 'check' },
  invited: { tone: 'primary', icon: 'email-outline' },
  expired: { tone: 'warning', icon: 'clock-alert-outline' },
  deactivated: { tone: 'neutral', icon: 'cancel' },
} as const;

export function PersonBadges({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(person, new Date());
  return (
    <View style={styles.badges}>
      <Badge
        label={t(`common.role.${person.role}`)}
        icon={person.role === 'lead' ? 'shield-account' : undefined}
      />
      <Badge label={t(`people.status.${status}`)} {...STATUS_BADGES[status]} />
      {person.siteIds.length === 0 && <Badge tone="warning" label={t('people.noSite')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
});
