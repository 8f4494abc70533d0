import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useGetSetupStatusQuery } from '../../api/people';
import { IconTile } from '../../components/common/Avatar';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { HeroScreen, HeroTitle } from '../../components/common/HeroScreen';
import { Icon, type IconName } from '../../components/common/Icon';
import { StaleDataNotice } from '../../components/common/QueryStates';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { SetupChecklist } from '../../components/setup/SetupChecklist';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/session-slice';
import { spacing } from '../../theme/tokens';

interface SectionCardProps extends PropsWithChildren {
  section: 'sites' | 'people' | 'channels';
  icon: IconName;
  screen: 'Sites' | 'People' | 'ChannelSites';
}

function SectionCard({ section, icon, screen, children }: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate(screen)}>
      <Card style={styles.card}>
        <IconTile icon={icon} size={44} />
        <View style={styles.cardText}>
          <Text variant="cardTitle">{t(`management.${section}.title`)}</Text>
          <Text variant="secondary" color="secondary">
            {t(`management.${section}.description`)}
          </Text>
          {children ? <View style={styles.badges}>{children}</View> : null}
        </View>
        <Icon name="chevron-right" size={20} />
      </Card>
    </Touchable>
  );
}

/** The cards lead to their screens whether or not the counts have loaded. */
export function ManageScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAppSelector(selectAccount);
  const query = useGetSetupStatusQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const status = query.data;
  const untestedCount = status ? status.channelCount - status.testedChannelCount : 0;

  return (
    <HeroScreen
      header={<HeroTitle title={t('common.tabs.Manage')} subtitle={account?.organization.name} />}
    >
      <ScrollView
        refreshControl={<RefreshControl {...pullToRefresh} />}
        contentContainerStyle={styles.content}
      >
        <StaleDataNotice query={query} />
        <SetupChecklist />
        <SectionCard section="sites" icon="map-marker-radius-outline" screen="Sites">
          {status && <Badge label={t('management.sites.count', { count: status.siteCount })} />}
        </SectionCard>
        <SectionCard section="people" icon="account-group-outline" screen="People">
          {status && (
            <>
              <Badge label={t('common.peopleCount', { count: status.personCount })} />
              {status.invitedCount > 0 && (
                <Badge
                  tone="primary"
                  label={t('management.people.invitedCount', { count: status.invitedCount })}
                />
              )}
            </>
          )}
        </SectionCard>
        <SectionCard section="channels" icon="forum-outline" screen="ChannelSites">
          {status && (
            <>
              <Badge label={t('management.channels.count', { count: status.channelCount })} />
              {untestedCount > 0 && (
                <Badge
                  tone="warning"
                  label={t('management.channels.untestedCount', { count: untestedCount })}
                />
              )}
            </>
          )}
        </SectionCard>
      </ScrollView>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.base, gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cardText: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
