import type { SetupStatus } from '@frostcall/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

const CHECKLIST_TITLE = 'Get ready for storm season';
const EMPTY_STATUS = {
  siteCount: 0,
  personCount: 1,
  invitedCount: 0,
  channelCount: 0,
  testedChannelCount: 0,
  hasSentAlert: false,
};

async function openManage(status: Partial<SetupStatus> = {}) {
  const app = await renderApp({
    role: 'lead',
    prepare: stub => void Object.assign(stub.records.setupStatus, status),
  });
  await app.navigate('Tabs', { screen: 'Manage' });
  await screen.findByText(/^\d+ sites?$/);
  return app;
}

test('the cards show their counts', async () => {
  await openManage();

  for (const text of ['1 site', '214 people', '12 invited', '3 channels', '1 needs a test']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the Sites & Rules card opens the sites', async () => {
  await openManage();

  fireEvent.press(screen.getByRole('button', { name: /Sites & Rules/ }));

  expect(await screen.findByRole('button', { name: 'Add site' })).toBeOnTheScreen();
});

test('an empty organization is guided to add a site first', async () => {
  await openManage(EMPTY_STATUS);

  expect(screen.getByText('0 of 3 steps done')).toBeOnTheScreen();
  expect(screen.getAllByText('Add a site first')).toHaveLength(2);
  fireEvent.press(screen.getByRole('button', { name: /Frostcall watches the weather/ }));

  expect(await screen.findByLabelText('Latitude')).toBeOnTheScreen();
});

test('the checklist counts the finished steps', async () => {
  await openManage({ ...EMPTY_STATUS, siteCount: 1, personCount: 2 });

  expect(screen.getByText('2 of 3 steps done')).toBeOnTheScreen();
});

test.each([{ testedChannelCount: 1 }, { hasSentAlert: true }])(
  'the checklist ends with %j',
  async status => {
    await openManage({ ...EMPTY_STATUS, siteCount: 1, personCount: 2, ...status });

    expect(screen.queryByText(CHECKLIST_TITLE)).toBeNull();
  },
);
