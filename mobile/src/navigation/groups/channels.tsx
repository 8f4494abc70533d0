import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { ChannelEditScreen } from '../../screens/channels/ChannelEditScreen';
import { ChannelSitesScreen } from '../../screens/channels/ChannelSitesScreen';
import { ChannelsScreen } from '../../screens/channels/ChannelsScreen';
import { Stack } from '../stack';

export function renderChannelScreens(t: TFunction): ReactElement {
  return (
    <Stack.Group screenOptions={{ title: t('channels.title') }}>
      <Stack.Screen name="ChannelSites" component={ChannelSitesScreen} />
      <Stack.Screen name="Channels" component={ChannelsScreen} />
      <Stack.Screen
        name="ChannelEdit"
        component={ChannelEditScreen}
        options={({ route }) => ({
          title: t(route.params.channelId ? 'channels.menu.edit' : 'channels.add'),
        })}
      />
    </Stack.Group>
  );
}
