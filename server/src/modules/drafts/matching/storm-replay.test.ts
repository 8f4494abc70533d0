import type { Draft } from '@frostcall/contract';
import { buildNwsFeature, type NwsFeatureValues } from '@frostcall/dev/fakes/weather/nws-features';
import { insertSite } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { HOUR_MS, setUpWeatherServer } from '../../../../test/weather/weather-server';

const { server, getTime, publish, approveDrafts } = await setUpWeatherServer();

const ZONE_CODES = ['NYZ010', 'NYZ011', 'NYZ085'];
const WATCH = { event: 'Winter Storm Watch', eventNumber: 4 };

/** Hours count from the first message. */
const STORM: { hour: number; what: string; endHour?: number; values: NwsFeatureValues[] }[] = [
  {
    hour: 0,
    what: 'Heavy snow possible. Total snow accumulations in excess of\n7 inches possible.',
    values: [WATCH],
  },
  {
    hour: 12,
    what: 'Heavy snow expected. Total snow accumulations of 9 to\n14 inches.',
    values: [{ ...WATCH, action: 'UPG' }, { action: 'NEW' }],
  },
  {
    hour: 18,
    what: 'Heavy snow expected. Total snow accumulations between 10\nand 15 inches. Winds gusting as high as 45 mph.',
    values: [{ action: 'CON' }],
  },
  {
    hour: 24,
    what: 'Heavy snow. Up to a foot of snow, most of it above 1,500\nfeet.',
    values: [{ action: 'CON' }],
  },
  {
    hour: 30,
    what: 'Heavy snow. Additional snow accumulations of 8 to 11 inches.',
    values: [{ action: 'CON' }],
  },
  {
    hour: 36,
    what: 'Heavy snow and blowing snow. Additional accumulations of\nfive to nine inches, with drifts of 3 feet.',
    values: [{ action: 'CON' }],
  },
  {
    hour: 42,
    what: 'Snow. Additional snow accumulations of 3 to 6 inches.',
    values: [{ action: 'COR' }],
  },
  {
    hour: 48,
    what: 'Snow. Additional snow accumulations of one to three inches.',
    values: [{ action: 'CON' }],
  },
  {
    hour: 54,
    endHour: 78,
    what: 'Lake effect snow. Additional accumulations of 2 to 5 inches.',
    values: [{ action: 'EXT' }],
  },
  {
    hour: 72,
    endHour: 78,
    what: 'The snow has ended.',
    values: [{ action: 'CAN', severity: 'Minor' }],
  },
];

test('a three-day storm gives a lead who approves everything four drafts per site', async () => {
  const { organization, site: firstSite } = await server.createOrganization();
  const siteIds = [firstSite.id];
  for (const zoneCode of ZONE_CODES.slice(1)) {
    siteIds.push((await insertSite(server.context, organization.id, { zoneCodes: [zoneCode] })).id);
  }
  const lead = await server.createMember(organization.id, { role: 'lead', siteIds });
  const startTime = getTime().getTime();
  const getStormTime = (hour: number) => new Date(startTime + hour * HOUR_MS);
  const drafts: Draft[] = [];

  for (const { hour, endHour = 60, what, values } of STORM) {
    await server.advanceClock(Math.max(0, getStormTime(hour).getTime() - getTime().getTime()));
    const message = {
      eventNumber: 7,
      zoneCodes: ZONE_CODES,
      description: `* WHAT...${what}`,
      sent: getStormTime(hour),
      onset: getStormTime(Math.max(hour, 24)),
      ends: getStormTime(endHour),
    };
    await publish(...values.map(segment => buildNwsFeature({ ...message, ...segment })));
    drafts.push(...(await approveDrafts(await server.signIn(lead))));
  }

  for (const siteId of siteIds) {
    expect(drafts.filter(draft => draft.siteId === siteId)).toMatchObject([
      { kind: 'initial', title: 'Winter Storm Watch' },
      {
        kind: 'update',
        replacedEvent: 'Winter Storm Watch',
        updateReasons: ['upgraded', 'more_snow'],
      },
      { kind: 'update', updateReasons: ['later_end'] },
      { kind: 'all_clear' },
    ]);
  }
});
