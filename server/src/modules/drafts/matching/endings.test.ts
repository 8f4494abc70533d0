import { describe, expect, test } from 'vitest';
import { HOUR_MS, listDrafts, setUpWeatherServer } from '../../../../test/weather/weather-server';

const { server, getTime, publish, approveDrafts, createSite } = await setUpWeatherServer();

const CANCELLATION_TEXT = 'The Winter Storm Warning has been cancelled and is no longer in effect.';

describe.each(['CAN', 'UPG', 'EXP'] as const)('a %s notice', action => {
  test('creates no draft', async () => {
    const { lead, buildFeature } = await createSite();

    await publish(buildFeature({ action }));

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('expires the open draft, even while the warning is still listed', async () => {
    const { lead, buildFeature } = await createSite();
    const warning = buildFeature({ sent: getTime(-1) });
    await publish(warning);

    await publish(warning, buildFeature({ action }));

    expect(await listDrafts(lead)).toEqual([]);
  });
});

describe('a partial cancellation', () => {
  test('leaves the draft of a site in another zone', async () => {
    const { lead, zoneCode, buildFeature } = await createSite();
    await publish(buildFeature({ zoneCodes: [zoneCode, 'OHZ001'] }));

    await publish(
      buildFeature({ action: 'CON' }),
      buildFeature({ action: 'CAN', zoneCodes: ['OHZ001'] }),
    );

    expect(await listDrafts(lead)).toMatchObject([{ status: 'pending', unlistedAt: null }]);
  });

  test('leaves the draft of a site that has a second zone under the warning', async () => {
    const { lead, buildFeature } = await createSite({ zoneCodes: ['OHZ002', 'OHZ003'] });
    const warning = buildFeature({ zoneCodes: ['OHZ002', 'OHZ003'], sent: getTime(-1) });
    await publish(warning);

    await publish(warning, buildFeature({ action: 'CAN', zoneCodes: ['OHZ003'] }));

    expect(await listDrafts(lead)).toHaveLength(1);
  });
});

describe('the cancellation of a sent alert', () => {
  async function createSentWarning() {
    const fixture = await createSite();
    await publish(fixture.buildFeature({ sent: getTime(-1) }));
    await approveDrafts(fixture.lead);
    const buildNotice = () =>
      fixture.buildFeature({ action: 'CAN', severity: 'Minor', description: CANCELLATION_TEXT });
    return { ...fixture, buildNotice };
  }

  test('drafts an all-clear that waits for approval, whatever the minimum severity', async () => {
    const { lead, employee, buildNotice, setRule } = await createSentWarning();
    await setRule({ minSeverity: 'Severe' });

    await publish(buildNotice());

    expect(await listDrafts(lead)).toMatchObject([
      {
        kind: 'all_clear',
        status: 'pending',
        title: 'Winter Storm Warning cancelled',
        body: CANCELLATION_TEXT,
      },
    ]);
    expect((await employee.listAlerts()).items).toMatchObject([{ kind: 'initial' }]);
  });

  test('keeps the all-clear after the notice has left the feed', async () => {
    const { lead, buildNotice } = await createSentWarning();
    await publish(buildNotice());

    await publish();

    expect(await listDrafts(lead)).toMatchObject([{ kind: 'all_clear', unlistedAt: null }]);
  });

  test('replaces an open follow-up with the all-clear', async () => {
    const { lead, buildFeature, buildNotice } = await createSentWarning();
    await publish(buildFeature({ action: 'EXT', ends: getTime(36) }));

    await publish(buildNotice());

    expect(await listDrafts(lead)).toMatchObject([{ kind: 'all_clear' }]);
  });

  test('drafts no second all-clear for a repeated notice', async () => {
    const { lead, buildNotice } = await createSentWarning();
    await publish(buildNotice());
    await lead.discardDraft({ params: (await listDrafts(lead))[0]! });

    await publish(buildNotice());

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('drafts an update instead when an advisory takes over', async () => {
    const { lead, buildFeature, buildNotice } = await createSentWarning();
    await publish(buildNotice());

    await publish(buildFeature({ event: 'Winter Weather Advisory' }));

    expect(await listDrafts(lead)).toMatchObject([
      { kind: 'update', updateReasons: ['other_event'], replacedEvent: 'Winter Storm Warning' },
    ]);
  });

  test('is withdrawn when the source reinstates the warning', async () => {
    const { lead, buildFeature, buildNotice } = await createSentWarning();
    await publish(buildNotice());

    await publish(buildFeature({ action: 'EXA' }));

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('is followed by a new draft when the warning returns after a sent all-clear', async () => {
    const { lead, buildFeature, buildNotice } = await createSentWarning();
    await publish(buildNotice());
    await approveDrafts(lead);

    await publish(buildFeature({ action: 'EXA' }));

    expect(await listDrafts(lead)).toMatchObject([
      { kind: 'initial', title: 'Winter Storm Warning' },
    ]);
  });

  test('expires its all-clear after a day', async () => {
    const { lead, buildNotice } = await createSentWarning();
    await publish(buildNotice());

    await server.advanceClock(24 * HOUR_MS);

    expect(await listDrafts(await server.signIn(lead))).toEqual([]);
  });
});

describe('an alert that disappears from the feed', () => {
  test('flags its draft as no longer listed', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature());

    await publish();

    expect(await listDrafts(lead)).toMatchObject([
      { status: 'pending', unlistedAt: expect.any(String) },
    ]);
  });

  test('clears the flag, and creates no second draft, when it returns', async () => {
    const { lead, buildFeature } = await createSite();
    const feature = buildFeature();
    await publish(feature);
    await publish();

    await publish(feature);

    expect(await listDrafts(lead)).toMatchObject([{ unlistedAt: null }]);
  });
});

describe('expiry', () => {
  test('waits for ends when expires comes first', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ expires: getTime(2), onset: getTime(6), ends: getTime(26) }));

    await server.advanceClock(25 * HOUR_MS);

    expect(await listDrafts(await server.signIn(lead))).toHaveLength(1);
  });

  test('happens at expires when ends is null', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ expires: getTime(2), ends: null }));

    await server.advanceClock(2 * HOUR_MS);

    expect(await listDrafts(await server.signIn(lead))).toEqual([]);
  });

  test('follows an update that moves the end into the past', async () => {
    const { lead, buildFeature } = await createSite();
    const warning = buildFeature({ sent: getTime(-4) });
    await publish(warning);

    await publish(warning, buildFeature({ action: 'EXT', sent: getTime(-2), ends: getTime(-1) }));

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('ends a held draft while the feed is down', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ ends: getTime(1) }));
    await lead.holdDraft({ params: (await listDrafts(lead))[0]! });
    server.weather.forcedReplies.set('alerts', { status: 503 });

    await server.advanceClock(HOUR_MS);

    expect(await listDrafts(await server.signIn(lead))).toEqual([]);
  });
});
