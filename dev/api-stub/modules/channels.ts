import { randomUUID } from 'node:crypto';
import type { Channel, ChannelInput, channelRoutes } from '@frostcall/contract';
import { STUB_SITE_ID } from '../builders';
import { getRecord, paginateItems, type StubModule } from '../stub-module';

const MASKED_URL = 'hooks.slack.com/…/x9Qe';

export function buildChannel(values: Partial<Channel> = {}): Channel {
  return {
    id: randomUUID(),
    siteId: STUB_SITE_ID,
    type: 'slack',
    target: MASKED_URL,
    lastTestAt: null,
    lastTestResult: null,
    lastTestFailureCause: null,
    lastTestFailedAddresses: [],
    ...values,
  };
}

export function createChannelStub(): StubModule<
  typeof channelRoutes,
  { channels: Map<string, Channel> }
> {
  const channels = new Map<string, Channel>();

  function saveChannel(id: string, siteId: string, { type, target }: ChannelInput): Channel {
    const visibleTarget = type === 'email' ? String(target) : MASKED_URL;
    const channel = buildChannel({ id, siteId, type, target: visibleTarget });
    channels.set(id, channel);
    return channel;
  }

  return {
    records: { channels },
    handlers: {
      listChannels: ({ params, query }) =>
        paginateItems(
          [...channels.values()].filter(channel => channel.siteId === params.id),
          query,
        ),
      createChannel: ({ params, body }) => saveChannel(randomUUID(), params.id, body),
      updateChannel({ params, body }) {
        const channel = getRecord(channels, params.id);
        return saveChannel(channel.id, channel.siteId, { ...channel, ...body });
      },
      deleteChannel: ({ params }) => void channels.delete(params.id),
      testChannel: ({ params }) =>
        Object.assign(getRecord(channels, params.id), {
          lastTestAt: new Date().toISOString(),
          lastTestResult: 'ok',
          lastTestFailureCause: null,
        }),
    },
  };
}
