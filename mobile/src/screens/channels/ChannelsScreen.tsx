import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useListChannelsQuery } from '../../api/channels';
import { useListSitesQuery } from '../../api/sites';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryPlaceholder, StaleDataNotice } from '../../components/common/QueryStates';
import { StackScreen } from '../../components/common/StackScreen';
import { Text } from '../../components/common/Text';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { ChannelCard } from './ChannelCard';

export function SiteChannels({ siteId }: { siteId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const site = useListSitesQuery().data?.find(({ id }) => id === siteId);
  const query = useListChannelsQuery(siteId, { refetchOnMountOrArgChange: true });
  const refreshProps = usePullToRefresh(query.refetch);
  const channels = query.currentData;

  const footer = channels && (
    <Button
      icon="plus"
      label={t('channels.add')}
      disabled={!isOnline}
      onPress={() => navigation.navigate('ChannelEdit', { siteId })}
    />
  );

  return (
    <StackScreen isScrollable={false} footer={footer}>
      <FlatList
        {...refreshProps}
        data={channels}
        renderItem={({ item }) => <ChannelCard channel={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <View>
              {site && (
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {site.name}
                </Text>
              )}
              <Text variant="secondary" color="secondary">
                {t('channels.intro')}
              </Text>
            </View>
            {channels && <StaleDataNotice query={query} />}
          </View>
        }
        ListEmptyComponent={
          channels ? (
            <EmptyState
              icon="forum-outline"
              title={t('channels.emptyTitle')}
              message={t('channels.emptyMessage')}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
    </StackScreen>
  );
}

export function ChannelsScreen({ route }: ScreenProps<'Channels'>): ReactElement {
  return <SiteChannels siteId={route.params.siteId} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.base, paddingTop: spacing.sm, gap: spacing.md },
  header: { gap: spacing.md },
});
