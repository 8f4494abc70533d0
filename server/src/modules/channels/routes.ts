import type { channelRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { createChannel, deleteChannel, listChannels, updateChannel } from './manage-channels';
import { testChannel } from './test-channel';

export function createChannelModule(context: Context): ServerModule<typeof channelRoutes> {
  return {
    handlers: {
      listChannels: ({ caller, params, query }) => listChannels(context, caller, params.id, query),
      createChannel: ({ caller, params, body }) => createChannel(context, caller, params.id, body),
      updateChannel: ({ caller, params, body }) => updateChannel(context, caller, params.id, body),
      deleteChannel: ({ caller, params }) => deleteChannel(context, caller, params.id),
      testChannel: ({ caller, params }) => testChannel(context, caller, params.id),
    },
  };
}
