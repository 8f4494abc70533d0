import type { Person } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import {
  buildSite,
  getRelativeTime,
  STUB_SITE_ID,
  STUB_USER_ID,
} from '@frostcall/dev/api-stub/builders';
import { buildInvitee, buildPerson } from '@frostcall/dev/api-stub/modules/memberships';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/form-actions';
import { renderApp } from '../../../../test/render-app';

async function openPeople(people: Person[], prepare?: (stub: ApiStub) => void) {
  const app = await renderApp({
    role: 'lead',
    prepare(stub) {
      for (const person of people) stub.records.people.set(person.id, person);
      prepare?.(stub);
    },
  });
  await app.navigate('People');
  return app;
}

describe('the people list', () => {
  test("shows each person's role and status", async () => {
    await openPeople([
      buildPerson({ role: 'lead' }),
      buildInvitee({ inviteExpiresAt: getRelativeTime(-5) }),
    ]);

    expect(await screen.findByRole('button', { name: /Amir Khan/ })).toHaveTextContent(
      /Safety lead.*Active/,
    );
    expect(screen.getByRole('button', { name: /june\.lee/ })).toHaveTextContent(
      /Employee.*Invite expired/,
    );
  });

  test('says when a search finds nobody', async () => {
    await openPeople([buildPerson()]);

    fireEvent.changeText(await screen.findByLabelText('Search people'), 'Zed');

    expect(await screen.findByText('Nobody matches')).toBeOnTheScreen();
  });

  test('filters by status', async () => {
    await openPeople([buildPerson(), buildInvitee()]);
    await screen.findByText('2 people');

    fireEvent.press(screen.getByRole('radio', { name: 'Invited' }));

    await screen.findByText('1 person');
    expect(screen.queryByText('Amir Khan')).toBeNull();
  });

  test('requests the next page', async () => {
    const { stub } = await openPeople(Array.from({ length: 51 }, () => buildPerson()));

    // The button ignores a press while the socket's first connection refetches the list.
    await waitFor(() => {
      const button = screen.queryByText('Show more');
      if (button) fireEvent.press(button);
      expect(stub.getRequests('listPeople').at(-1)).toMatchObject({ query: { cursor: '50' } });
    });

    await waitFor(() => expect(screen.queryByText('Show more')).not.toBeOnTheScreen());
  });

  test('shows a failure with Retry', async () => {
    await openPeople([], stub => stub.failRoute('listPeople'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('stays readable offline', async () => {
    const { device } = await openPeople([buildPerson()]);
    await screen.findByText('Amir Khan');

    act(() => device.network.setOnline(false));

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Amir Khan')).toBeOnTheScreen();
  });
});

describe('the invite form', () => {
  async function sendInvite(email: string, prepare?: (stub: ApiStub) => void) {
    const app = await openPeople([], prepare);
    await pressButton('Invite');
    fireEvent.changeText(await screen.findByLabelText('Email'), email);
    await pressButton('Send invite');
    return app;
  }

  test("invites to a lead's only site, and the list shows the invitee", async () => {
    const { stub } = await sendInvite(' Ana@Example.com');

    expect(await screen.findByText('ana@example.com')).toBeOnTheScreen();
    expect(stub.getRequests('invitePerson')).toMatchObject([
      { body: { role: 'employee', siteIds: [STUB_SITE_ID] } },
    ]);
  });

  test('requires a valid address and a site', async () => {
    const site = buildSite({ name: 'Erie Depot' });

    await sendInvite('ana', stub => stub.records.sites.set(site.id, site));

    expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one site.')).toBeOnTheScreen();
  });

  test('keeps its input after a failure', async () => {
    await sendInvite('ana@example.com', stub => stub.failRoute('invitePerson'));

    expect(await screen.findByText(/Frostcall had a problem/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@example.com');
  });

  test('cannot be sent offline', async () => {
    const { device } = await openPeople([]);
    await pressButton('Invite');
    await screen.findByLabelText('Email');

    act(() => device.network.setOnline(false));

    expect(await screen.findByText('Connect to the internet to make changes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send invite' })).toBeDisabled();
  });

  test('leads to Add site when there is none', async () => {
    await openPeople([], stub => stub.records.sites.clear());

    await pressButton('Invite');
    await pressButton('Add site');

    expect(await screen.findByLabelText('Latitude')).toBeOnTheScreen();
  });
});

describe("a person's screen", () => {
  async function openPerson(person: Person, prepare?: (stub: ApiStub) => void) {
    const app = await openPeople([person], prepare);
    await app.navigate('PersonEdit', { personId: person.id });
    await screen.findByRole('button', { name: 'Save changes' });
    return app;
  }

  async function confirmAction(name: string) {
    await pressButton(name);
    await screen.findByRole('button', { name: 'Cancel' });
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  }

  test('sends only the changed role', async () => {
    const { stub } = await openPerson(buildPerson());
    fireEvent.press(screen.getByRole('radio', { name: /Also approves alerts/ }));

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(stub.getRequests('updatePerson').map(request => request.body)).toEqual([
      { role: 'lead' },
    ]);
  });

  test('warns before removing the last site', async () => {
    await openPerson(buildPerson());

    fireEvent.press(screen.getByRole('checkbox', { name: /Buffalo Hub/ }));

    expect(await screen.findByText(/this person gets no alerts/)).toBeOnTheScreen();
  });

  test("explains why a site's last lead cannot be demoted", async () => {
    await openPerson(buildPerson({ role: 'lead', userId: STUB_USER_ID }), stub =>
      stub.failRoute('updatePerson', 'last_lead'),
    );
    fireEvent.press(screen.getByRole('radio', { name: /Reads alerts/ }));

    await pressButton('Save changes');

    expect(await screen.findByText(/Every site needs a safety lead/)).toBeOnTheScreen();
  });

  test("locks the role and status of someone at another lead's site", async () => {
    await openPerson(buildPerson({ siteIds: [STUB_SITE_ID, buildSite().id] }));

    expect(screen.getByRole('radio', { name: /Also approves alerts/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Deactivate' })).toBeDisabled();
  });

  test.each([
    ['Deactivate', 'active', 'deactivated'],
    ['Reactivate', 'deactivated', 'active'],
  ] as const)('%s asks first', async (actionName, status, expectedStatus) => {
    const { stub } = await openPerson(buildPerson({ status }));

    await confirmAction(actionName);

    await screen.findByText(/^Amir Khan (de|re)activated$/);
    expect(stub.getRequests('updatePerson')).toMatchObject([{ body: { status: expectedStatus } }]);
  });

  test('explains a reactivation that fails', async () => {
    await openPerson(buildPerson({ status: 'deactivated' }), stub =>
      stub.failRoute('updatePerson', 'active_elsewhere'),
    );

    await confirmAction('Reactivate');

    expect(await screen.findByText(/with another company/)).toBeOnTheScreen();
  });

  test('resends an expired invite', async () => {
    await openPerson(buildInvitee({ inviteExpiresAt: getRelativeTime(-5) }));

    await pressButton('Resend invite');

    expect(await screen.findByText(/The invite link works until/)).toBeOnTheScreen();
  });

  test('revokes an invite and returns to the list', async () => {
    await openPerson(buildInvitee());

    await confirmAction('Revoke invite');

    expect(await screen.findByText('No people yet')).toBeOnTheScreen();
  });
});
