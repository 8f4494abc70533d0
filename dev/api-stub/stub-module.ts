import type {
  Account,
  Draft,
  Page,
  PageQuery,
  ParsedRouteInput,
  RouteOutput,
  RouteTable,
  SentAlertDetail,
  Site,
} from '@frostcall/contract';
import { ApiError } from '@frostcall/contract';

/** The records that several stub modules share. */
export interface SharedRecords {
  account: Account;
  sites: Map<string, Site>;
  alerts: Map<string, SentAlertDetail>;
  drafts: Map<string, Draft>;
}

export type StubHandlers<Table extends RouteTable> = {
  [Name in keyof Table]: (
    input: ParsedRouteInput<Table[Name]>,
  ) => RouteOutput<Table[Name]> | Promise<RouteOutput<Table[Name]>>;
};

export interface StubModule<Table extends RouteTable, Records = object> {
  /** Records that only this module uses. They are merged into `ApiStub.records`. */
  records: Records;
  handlers: StubHandlers<Table>;
}

export function getRecord<Item>(records: Map<string, Item>, id: string): Item {
  const record = records.get(id);
  if (!record) throw new ApiError('not_found', `No record with id ${id}`);
  return record;
}

export function paginateItems<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + limit;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
