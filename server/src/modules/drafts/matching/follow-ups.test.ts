import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { HOUR_MS, listDrafts, setUpWeatherServer } from '../../../../test/weather/weather-server';
import { alerts } from '../../alerts/schema';
import { ingestNwsFeatures } from '../../weather/ingest-nws';

const { server, getTime, publish, approveDrafts, createSite } = await setUpWeatherServer();

const describeSnow = (inchCount: number) =>
  `* WHAT...Heavy snow. Total accumulations of 4 to ${inchCount} inches.`;

describe('an open draft', () => {
  test('follows a reissue with regenerated text and a new version', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ description: describeSnow(8) }));
    const [draft] = await listDrafts(lead);
    const ends = getTime(30);

    await publish(buildFeature({ action: 'EXT', description: describeSnow(9), ends }));

    expect(await listDrafts(lead)).toMatchObject([
      {
        id: draft!.id,
        version: 2,
        kind: 'initial',
        body: expect.stringContaining('4 to 9 inches'),
        sourceEvent: { endsAt: ends.toISOString() },
      },
    ]);
  });

  test("keeps the lead's text, and records the message that it was based on", async () => {
    const { lead, buildFeature } = await createSite();
    const original = buildFeature();
    await publish(original);
    const [draft] = await listDrafts(lead);
    const content = { title: 'Second shift is cancelled', body: 'Stay home.' };
    await lead.editDraft({ params: draft!, body: { ...content, channels: ['push'], version: 1 } });

    await publish(buildFeature({ action: 'CON' }));
    const latest = buildFeature({ action: 'CON' });
    await publish(latest);

    const [row] = await server.context.db.select().from(alerts).where(eq(alerts.id, draft!.id));
    expect(row).toMatchObject({
      ...content,
      sourceEventId: latest.properties.id,
      editedSourceEventId: original.properties.id,
    });
  });

  test('stays held through a reissue', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature());
    await lead.holdDraft({ params: (await listDrafts(lead))[0]! });

    await publish(buildFeature({ action: 'CON' }));

    expect(await listDrafts(lead)).toMatchObject([{ status: 'held' }]);
  });

  test('cannot be approved at the version from before a reissue', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature());
    const [draft] = await listDrafts(lead);
    await publish(buildFeature({ action: 'CON' }));

    const approval = lead.approveDraft({ params: draft!, body: { version: draft!.version } });

    await expect(approval).rejects.toMatchObject({ code: 'version_conflict' });
  });

  test('ignores an older message that arrives late', async () => {
    const { lead, buildFeature } = await createSite();
    const newer = buildFeature({ action: 'CON' });
    await publish(newer);

    await publish(newer, buildFeature({ sent: getTime(-3) }));

    expect(await listDrafts(lead)).toMatchObject([
      { sourceEventId: newer.properties.id, version: 1 },
    ]);
  });

  test('follows a reissue that has neither VTEC nor references', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ event: 'Avalanche Warning', ends: null }));
    const reissue = buildFeature({ event: 'Avalanche Warning', ends: null });

    await publish(reissue);

    expect(await listDrafts(lead)).toMatchObject([{ sourceEventId: reissue.properties.id }]);
  });
});

describe('after a decision', () => {
  test('a routine reissue of a sent alert creates nothing, and leaves the alert pinned', async () => {
    const { lead, employee, buildFeature } = await createSite();
    const original = buildFeature({ description: describeSnow(8) });
    await publish(original);
    await approveDrafts(lead);

    await publish(buildFeature({ action: 'CON', description: describeSnow(9) }));

    expect(await listDrafts(lead)).toEqual([]);
    expect((await employee.listAlerts()).items).toMatchObject([
      { sourceEventId: original.properties.id },
    ]);
  });

  test('a routine reissue of a discarded draft creates nothing', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature());
    await lead.discardDraft({ params: (await listDrafts(lead))[0]! });

    await publish(buildFeature({ action: 'CON' }));

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('a material change after a discard creates a follow-up', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature());
    await lead.discardDraft({ params: (await listDrafts(lead))[0]! });

    await publish(buildFeature({ action: 'EXT', ends: getTime(36) }));

    expect(await listDrafts(lead)).toMatchObject([
      { kind: 'update', updateReasons: ['later_end'], title: 'Winter Storm Warning' },
    ]);
  });

  test('small increases add up against the message that was sent', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ description: describeSnow(8) }));
    await approveDrafts(lead);

    await publish(buildFeature({ action: 'CON', description: describeSnow(9) }));
    await publish(buildFeature({ action: 'CON', description: describeSnow(10) }));

    expect(await listDrafts(lead)).toMatchObject([
      { kind: 'update', updateReasons: ['more_snow'], title: 'Update: Winter Storm Warning' },
    ]);
  });

  test('an open follow-up keeps its reason through a countdown of amounts', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ description: describeSnow(8) }));
    await approveDrafts(lead);
    await publish(buildFeature({ action: 'CON', description: describeSnow(14) }));

    await publish(buildFeature({ action: 'CON', description: describeSnow(7) }));

    expect(await listDrafts(lead)).toMatchObject([{ version: 2, updateReasons: ['more_snow'] }]);
  });

  test('a reissue that races an approval leaves the approved message pinned', async () => {
    const { lead, site, buildFeature } = await createSite();
    const { db } = server.context;
    const original = buildFeature();
    await publish(original);

    await db.transaction(async transaction => {
      await transaction
        .update(alerts)
        .set({ status: 'approved', approvedAt: getTime() })
        .where(eq(alerts.siteId, site.id));
      await ingestNwsFeatures(server.context, [buildFeature({ action: 'CON' })], 'national');
      await waitUntil(async () => {
        const { rowCount } = await db.$client.query(
          "select from pg_stat_activity where datname = current_database() and wait_event = 'transactionid'",
        );
        return rowCount;
      });
    });
    await server.waitForIdleJobs();

    expect(await listDrafts(lead)).toEqual([]);
    expect(await db.select().from(alerts).where(eq(alerts.siteId, site.id))).toMatchObject([
      { status: 'approved', sourceEventId: original.properties.id },
    ]);
  });

  test('an approved alert that is not sent yet counts as sent', async () => {
    const { lead, site, buildFeature } = await createSite();
    await publish(buildFeature());
    await server.context.db
      .update(alerts)
      .set({ status: 'approved', approvedAt: getTime() })
      .where(eq(alerts.siteId, site.id));

    await publish(buildFeature({ action: 'CON' }));

    expect(await listDrafts(lead)).toEqual([]);
  });

  test('a sent alert is replaced only once its follow-up is sent', async () => {
    const { lead, employee, buildFeature } = await createSite();
    await publish(buildFeature());
    const [original] = await approveDrafts(lead);
    await publish(buildFeature({ action: 'EXT', ends: getTime(36) }));
    expect(await employee.getAlert({ params: original! })).toMatchObject({
      replacedByAlertId: null,
    });

    const [followUp] = await approveDrafts(lead);

    expect(await employee.getAlert({ params: original! })).toMatchObject({
      replacedByAlertId: followUp!.id,
    });
  });

  test('a later storm that reuses the VTEC number starts afresh', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature());
    await approveDrafts(lead);
    await server.advanceClock(72 * HOUR_MS);

    await publish(buildFeature({ ends: getTime(24) }));

    expect(await listDrafts(await server.signIn(lead))).toMatchObject([
      { kind: 'initial', title: 'Winter Storm Warning' },
    ]);
  });
});

describe('a warning that replaces a watch', () => {
  const event = 'Winter Storm Watch';

  test("takes the place of the watch's open draft", async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ event }));

    await publish(buildFeature({ event, action: 'UPG' }), buildFeature());

    expect(await listDrafts(lead)).toMatchObject([
      { title: 'Winter Storm Warning', replacedEvent: event },
    ]);
  });

  test('follows up a sent watch even when the UPG notice is missed', async () => {
    const { lead, buildFeature } = await createSite();
    await publish(buildFeature({ event }));
    await approveDrafts(lead);

    await publish(buildFeature({ event: 'Blizzard Warning' }));

    expect(await listDrafts(lead)).toMatchObject([
      {
        title: 'Blizzard Warning replaces Winter Storm Watch',
        kind: 'update',
        replacedEvent: event,
        updateReasons: ['upgraded', 'higher_severity'],
      },
    ]);
  });

  test('is the only draft when the feed still lists the watch', async () => {
    const { lead, buildFeature } = await createSite();

    await publish(buildFeature({ event, sent: getTime(-10) }), buildFeature());

    expect(await listDrafts(lead)).toMatchObject([{ title: 'Winter Storm Warning' }]);
  });

  test('leaves the watch for a later storm alone', async () => {
    const { lead, buildFeature } = await createSite();
    const laterWatch = buildFeature({ event, onset: getTime(48), ends: getTime(72) });
    await publish(laterWatch);

    await publish(laterWatch, buildFeature());

    expect(await listDrafts(lead)).toMatchObject([{ replacedEvent: null }, { title: event }]);
  });

  test.each(['Snow Squall Warning', 'Extreme Cold Warning'])(
    'is not a concurrent %s',
    async otherEvent => {
      const { lead, buildFeature } = await createSite();
      const watch = buildFeature({ event });
      await publish(watch);

      await publish(watch, buildFeature({ event: otherEvent }));

      expect(await listDrafts(lead)).toMatchObject([{ replacedEvent: null }, { title: event }]);
    },
  );
});
