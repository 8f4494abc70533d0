import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListChannelsQuery } from '../../api/channels';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryPlaceholder } from '../../components/common/QueryStates';
import { StackScreen } from '../../components/common/StackScreen';
import type { ScreenProps } from '../../navigation/types';
import { ChannelForm } from './ChannelForm';

export function ChannelEditScreen({ route, navigation }: ScreenProps<'ChannelEdit'>): ReactElement {
  const { t } = useTranslation();
  const { siteId, channelId } = route.params;
  const query = useListChannelsQuery(siteId);
  const channel = query.currentData?.find(({ id }) => id === channelId);
  if (!channelId || channel) return <ChannelForm siteId={siteId} channel={channel} />;

  return (
    <StackScreen>
      {query.currentData ? (
        <EmptyState
          icon="link-variant-off"
          title={t('channels.form.missingTitle')}
          message={t('channels.form.missingMessage')}
          action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
        />
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </StackScreen>
  );
}
