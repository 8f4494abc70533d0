import type { WeatherRule, WeatherRuleInput } from '@frostcall/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context';
import { getRowOrNotFound } from '../../infrastructure/db/rows';
import type { Caller } from '../auth/caller';
import { enqueueSiteRefresh } from '../weather/site-location';
import { weatherRules } from './schema';
import { getSite } from './select-site';

export async function getWeatherRule(
  { db }: Context,
  caller: Caller,
  siteId: string,
): Promise<WeatherRule> {
  const site = await getSite(db, caller, siteId);
  const rows = await db.select().from(weatherRules).where(eq(weatherRules.siteId, site.id));
  return getRowOrNotFound(rows, 'Site');
}

export function updateWeatherRule(
  { db }: Context,
  caller: Caller,
  siteId: string,
  input: WeatherRuleInput,
): Promise<WeatherRule> {
  return db.transaction(async transaction => {
    const site = await getSite(transaction, caller, siteId);
    const rows = await transaction
      .update(weatherRules)
      .set({ ...input, eventTypes: [...new Set(input.eventTypes)] })
      .where(eq(weatherRules.siteId, site.id))
      .returning();
    await enqueueSiteRefresh(transaction, site.id);
    return getRowOrNotFound(rows, 'Site');
  });
}
