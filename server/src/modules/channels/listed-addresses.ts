import { sql, type AnyColumn, type SQL } from 'drizzle-orm';

/**
 * The `addresses` that the channel still lists. An account can be deleted while an email to it is in
 * flight, and storing the result must not bring its address back.
 */
export function keepListedAddresses(channelId: AnyColumn, addresses: string[]): SQL {
  return sql`array(
    select address from unnest(${sql.param(addresses)}::text[]) as address
    where address = any(string_to_array(
      (select listing.target from channels as listing where listing.id = ${channelId} for share), ', '
    ))
  )`;
}
