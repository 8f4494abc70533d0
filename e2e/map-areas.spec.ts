import { insertDraft, insertSourceEvent } from '@frostcall/dev/seed/factories';
import { openTab } from './support/app-page';
import { expect, test } from './support/fixtures';
import { waitForMap } from './support/map-page';

test("an open map shows an alert's zone outlines once it is approved", async ({
  server,
  openPhone,
}) => {
  const { employee, lead, site } = await server.createOrganization();
  const phone = await openPhone(employee);
  await openTab(phone, 'Map');
  await waitForMap(phone);
  const sourceEvent = await insertSourceEvent(server.context, { zoneCodes: ['NYZ010', 'NYZ011'] });
  const draft = await insertDraft(server.context, site, { sourceEventId: sourceEvent.id });
  await expect(phone.getByText('No active alerts')).toBeVisible();

  await lead.approveDraft({ params: draft, body: { version: 1 } });

  await expect(phone.getByTestId('storm-area')).toHaveCount(2, { timeout: 40_000 });
});
