import {
  idSchema,
  timestampSchema,
  type Channel,
  type ChannelInput,
  type ChannelUpdate,
  type Page,
  type PageQuery,
} from '@frostcall/contract';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Executor } from '../../infrastructure/db/database';
import { decodeCursor, toPage } from '../../infrastructure/db/pagination';
import { getOnlyRow, getRowOrNotFound } from '../../infrastructure/db/rows';
import { isInScope, type Caller } from '../auth/caller';
import { sites } from '../sites/schema';
import { getSite } from '../sites/select-site';
import { channels, type ChannelRow } from './schema';
import { maskTarget, parseTarget } from './target';

const sortKeySchema = z.tuple([timestampSchema, idSchema]);

export function toChannel({ orgId, createdAt, ...row }: ChannelRow): Channel {
  return { ...row, target: maskTarget(row), lastTestAt: row.lastTestAt?.toISOString() ?? null };
}

export async function getChannelWithSite(
  db: Executor,
  caller: Caller,
  channelId: string,
): Promise<{ channel: ChannelRow; site: { name: string; timeZone: string | null } }> {
  const rows = await db
    .select({ channel: channels, site: { name: sites.name, timeZone: sites.timeZone } })
    .from(channels)
    .innerJoin(sites, eq(sites.id, channels.siteId))
    .where(and(eq(channels.id, channelId), isInScope(caller, channels), isNull(sites.archivedAt)));
  return getRowOrNotFound(rows, 'Channel');
}

export async function listChannels(
  { db }: Context,
  caller: Caller,
  siteId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Channel>> {
  await getSite(db, caller, siteId);
  const sortKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const rows = await db
    .select()
    .from(channels)
    .where(
      and(
        eq(channels.siteId, siteId),
        sortKey &&
          sql`(${channels.createdAt}, ${channels.id}) > (${new Date(sortKey[0])}::timestamptz, ${sortKey[1]}::uuid)`,
      ),
    )
    .orderBy(channels.createdAt, channels.id)
    .limit(limit + 1);
  const page = toPage(rows, limit, row => [row.createdAt, row.id]);
  return { ...page, items: page.items.map(toChannel) };
}

export async function createChannel(
  { db, clock }: Context,
  caller: Caller,
  siteId: string,
  input: ChannelInput,
): Promise<Channel> {
  await getSite(db, caller, siteId);
  const rows = await db
    .insert(channels)
    .values({
      orgId: caller.orgId,
      siteId,
      type: input.type,
      target: parseTarget(input),
      createdAt: clock.now(),
    })
    .returning();
  return toChannel(getOnlyRow(rows));
}

/** A change clears the test result, which described the previous target. */
export async function updateChannel(
  { db }: Context,
  caller: Caller,
  channelId: string,
  update: ChannelUpdate,
): Promise<Channel> {
  const { channel } = await getChannelWithSite(db, caller, channelId);
  const { type = channel.type, target: submittedTarget = channel.target } = update;
  const target = parseTarget({
    type,
    target: submittedTarget === maskTarget(channel) ? channel.target : submittedTarget,
  });
  if (type === channel.type && target === channel.target) return toChannel(channel);

  const rows = await db
    .update(channels)
    .set({
      type,
      target,
      lastTestAt: null,
      lastTestResult: null,
      lastTestFailureCause: null,
      lastTestFailedAddresses: [],
    })
    .where(eq(channels.id, channelId))
    .returning();
  return toChannel(getRowOrNotFound(rows, 'Channel'));
}

export async function deleteChannel(
  { db }: Context,
  caller: Caller,
  channelId: string,
): Promise<void> {
  const rows = await db
    .delete(channels)
    .where(and(eq(channels.id, channelId), isInScope(caller, channels)))
    .returning({ id: channels.id });
  getRowOrNotFound(rows, 'Channel');
}
