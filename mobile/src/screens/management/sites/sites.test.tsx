import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSite, STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton } from '../../../../test/form-actions';
import { renderApp } from '../../../../test/render-app';
import { restoreRouteAndRetry } from '../../../../test/retry-route';

async function openSites(prepare?: (stub: ApiStub) => void) {
  const app = await renderApp({ role: 'lead', prepare });
  await app.navigate('Sites');
  return app;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('the site list', () => {
  test("shows each site's rule", async () => {
    await openSites();

    expect(await screen.findByText('All winter events · Minor and above')).toBeOnTheScreen();
  });

  test('says when there is no site', async () => {
    await openSites(stub => stub.records.sites.clear());

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  });

  test('loads on Retry after a failure', async () => {
    const app = await openSites(stub => stub.failRoute('listSites'));

    await restoreRouteAndRetry(app, 'listSites');

    expect(await screen.findByText('NYZ010 · NYC029')).toBeOnTheScreen();
  });

  test('can be searched when it is long', async () => {
    await openSites(stub => {
      for (let index = 0; index < 20; index += 1) {
        const site = buildSite({ name: `Depot ${index}` });
        stub.records.sites.set(site.id, site);
      }
    });

    await typeText('Search sites', 'depot 19');

    expect(await screen.findByText('Depot 19')).toBeOnTheScreen();
    expect(screen.queryByText('Depot 1')).toBeNull();
  });

  test('stays readable offline', async () => {
    const { device } = await openSites();
    await screen.findByText('NYZ010 · NYC029');

    act(() => device.network.setOnline(false));

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('NYZ010 · NYC029')).toBeOnTheScreen();
  });
});

describe('the site form', () => {
  async function fillNewSite(prepare?: (stub: ApiStub) => void) {
    const app = await openSites(prepare);
    await pressButton('Add site');
    await typeText('Name', 'Erie Depot');
    await typeText('Latitude', '42.13, -80.09');
    return app;
  }

  test('adds a site from a pasted coordinate pair', async () => {
    const { stub } = await fillNewSite();
    await typeText('Extra zone codes (optional)', 'paz001 pac049');

    await pressButton('Save site');

    expect(await screen.findByText('PAZ001 · PAC049')).toBeOnTheScreen();
    expect(stub.getRequests('createSite')).toMatchObject([
      { body: { name: 'Erie Depot', lat: 42.13, lon: -80.09, isHub: false } },
    ]);
  });

  test('splits a typed pair only when the field is left', async () => {
    await fillNewSite();
    const pair = '40.5, -79.9';
    await typeText('Latitude', '');
    for (let length = 1; length <= pair.length; length += 1) {
      await typeText('Latitude', pair.slice(0, length));
    }
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue(pair);

    fireEvent(screen.getByLabelText('Latitude'), 'blur');

    expect(await screen.findByDisplayValue('-79.9')).toBe(screen.getByLabelText('Longitude'));
  });

  test('uses a keypad that has a minus sign', async () => {
    await fillNewSite();

    expect(screen.getByLabelText('Longitude')).toHaveProp(
      'keyboardType',
      Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric',
    );
  });

  test('names an invalid latitude and zone code', async () => {
    await fillNewSite();
    await typeText('Latitude', '142');
    await typeText('Extra zone codes (optional)', 'NY10');

    await pressButton('Save site');

    expect(await screen.findByText('Enter a number from -90 to 90.')).toBeOnTheScreen();
    expect(screen.getByText(/“NY10” isn’t a zone code/)).toBeOnTheScreen();
  });

  test('keeps its input when the name is taken', async () => {
    await fillNewSite(stub => stub.failRoute('createSite', 'duplicate_site_name'));

    await pressButton('Save site');

    expect(await screen.findByText(/already has a site with this name/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('-80.09');
  });

  test('asks before discarding changes', async () => {
    const { runtime } = await fillNewSite();

    act(() => runtime.navigationRef.goBack());

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('sends only the typed zone codes of an existing site', async () => {
    const app = await openSites(({ records }) => {
      records.sites.get(STUB_SITE_ID)!.lookupZoneCodes = ['NYZ010'];
    });
    await app.navigate('SiteEdit', { siteId: STUB_SITE_ID });

    await pressButton('Save site');

    await screen.findByText('Site saved');
    expect(app.stub.getRequests('updateSite')).toMatchObject([{ body: { zoneCodes: ['NYC029'] } }]);
  });
});

describe('deleting a site', () => {
  async function confirmDeletion(prepare?: (stub: ApiStub) => void) {
    const app = await openSites(prepare);
    await app.navigate('SiteEdit', { siteId: STUB_SITE_ID });
    await pressButton('Delete site');
    await screen.findByText('Delete Buffalo Hub?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Delete site' }).at(-1)!);
  }

  test('returns to the list without it', async () => {
    await confirmDeletion();

    expect(await screen.findByText('No sites yet')).toBeOnTheScreen();
  });

  test('explains an unresolved help request', async () => {
    await confirmDeletion(stub => stub.failRoute('archiveSite', 'unresolved_help_request'));

    expect(await screen.findByText(/still waiting for help/)).toBeOnTheScreen();
  });
});

describe('the rule editor', () => {
  async function openRule() {
    const app = await openSites();
    await pressButton(/^Weather rule for Buffalo Hub/);
    await screen.findByText('Minimum severity');
    return app;
  }

  test('names the chosen events that the minimum filters out', async () => {
    await openRule();

    fireEvent.press(screen.getByRole('checkbox', { name: /Cold Weather Advisory/ }));
    fireEvent.press(screen.getByRole('radio', { name: 'Severe' }));

    expect(
      await screen.findByText(
        'A minimum of Severe normally filters out this event: Winter Weather Advisory.',
      ),
    ).toBeOnTheScreen();
  });

  test('saves, and the list shows the new rule', async () => {
    await openRule();
    await pressButton('Clear: Avalanche');
    fireEvent.press(screen.getByRole('radio', { name: 'Moderate' }));

    await pressButton('Save rule');

    expect(await screen.findByText(/^\d+ events · Moderate and above$/)).toBeOnTheScreen();
  });

  test('warns when auto-draft is off', async () => {
    await openRule();

    fireEvent(screen.getByLabelText('Auto-draft'), 'valueChange', false);

    expect(await screen.findByText(/You won't get drafts for this site/)).toBeOnTheScreen();
  });
});
