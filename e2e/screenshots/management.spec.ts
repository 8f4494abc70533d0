import type { Person } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import {
  buildSite,
  getRelativeTime,
  STUB_SITE_ID,
  STUB_USER_ID,
} from '@frostcall/dev/api-stub/builders';
import {
  buildImportRow,
  buildInvitee,
  buildPerson,
} from '@frostcall/dev/api-stub/modules/memberships';
import { buildWeatherRule } from '@frostcall/dev/api-stub/modules/sites';
import type { Page } from '@playwright/test';
import { getVisibleText, navigateTo, openTab } from '../support/app-page';
import { captureScene } from './capture';

const LONG_SITE_NAME =
  'Niagara Frontier Cold Storage and Regional Distribution Center, Building 14 East';

const self = buildPerson({
  userId: STUB_USER_ID,
  displayName: 'Maya Ortiz',
  email: 'maya.ortiz@lakeside.example',
  role: 'lead',
});
const employee = buildPerson();
const expiredInvitee = buildInvitee({
  email: 'theo.brandt@lakeside.example',
  inviteExpiresAt: getRelativeTime(-3000),
});
const sharedEmployee = buildPerson({
  displayName: 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz',
  email: 'maximiliana.wolfeschlegelsteinhausen@contractors.lakeside.example',
  siteIds: [STUB_SITE_ID, buildSite().id],
});
const deactivated = buildPerson({
  displayName: 'Rosa Silva',
  email: 'rosa.silva@lakeside.example',
  status: 'deactivated',
});

function addRecords({ records }: ApiStub) {
  records.sites.get(STUB_SITE_ID)!.lookupZoneCodes = ['NYZ010', 'NYC029'];
  const erie = buildSite({ name: 'Erie Depot', isHub: false, zoneCodes: ['PAZ001', 'PAC049'] });
  erie.rule = buildWeatherRule(erie.id, { autoDraft: false });
  for (const site of [erie, buildSite({ name: LONG_SITE_NAME, timeZone: null })]) {
    records.sites.set(site.id, site);
  }
  for (const person of [
    employee,
    buildInvitee(),
    sharedEmployee,
    self,
    deactivated,
    expiredInvitee,
  ]) {
    records.people.set(person.id, person);
  }
  const skipped = { role: null, siteIds: [] };
  records.importRows.push(
    buildImportRow(2, {
      role: 'lead',
      siteIds: [...records.sites.keys()],
      importStatus: 'updated',
    }),
    buildImportRow(14, { ...skipped, importStatus: 'unknown_site', invalidValue: 'Bufalo Hub' }),
    buildImportRow(15, {
      ...skipped,
      importStatus: 'invalid_email',
      email: 'sam.lakeside.example',
    }),
    ...Array.from({ length: 1996 }, (_, index) => buildImportRow(index + 16)),
  );
  records.importProgress.unsentInviteCount = 740;
}

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

interface ManagementScene {
  screen: string;
  params?: object;
  /** Visible once the scene is ready. */
  text: string | RegExp;
  prepare?: (stub: ApiStub) => void;
  act?: (page: Page, stub: ApiStub) => Promise<unknown>;
}

function captureManagementScene(
  name: string,
  { screen, params, text, prepare, act }: ManagementScene,
) {
  captureScene(`manage-${name}`, {
    role: 'lead',
    prepare(stub) {
      addRecords(stub);
      prepare?.(stub);
    },
    async show(page, stub) {
      await (screen === 'Manage' ? openTab(page, 'Manage') : navigateTo(page, screen, params));
      await act?.(page, stub);
      await getVisibleText(page, text).last().waitFor();
    },
  });
}

captureManagementScene('tab', { screen: 'Manage', text: '12 invited' });
captureManagementScene('tab-setup', {
  screen: 'Manage',
  text: '1 of 3 steps done',
  prepare: stub =>
    Object.assign(stub.records.setupStatus, {
      personCount: 1,
      invitedCount: 0,
      channelCount: 0,
      testedChannelCount: 0,
      hasSentAlert: false,
    }),
});

for (const [screen, routeName, contentText] of [
  ['Sites', 'listSites', 'Erie Depot'],
  ['People', 'listPeople', 'Amir Khan'],
] as const) {
  const name = screen.toLowerCase();
  captureManagementScene(name, { screen, text: contentText });
  captureManagementScene(`${name}-loading`, {
    screen,
    text: /^(Add site|Invite)$/,
    prepare: stub => stub.stallRoute(routeName),
  });
  captureManagementScene(`${name}-error`, {
    screen,
    text: "Couldn't load this",
    prepare: stub => stub.failRoute(routeName),
  });
  captureManagementScene(`${name}-offline`, {
    screen,
    text: /Last updated/,
    async act(page) {
      await getVisibleText(page, contentText).last().waitFor();
      await page.context().setOffline(true);
    },
  });
}
captureManagementScene('sites-empty', {
  screen: 'Sites',
  text: 'No sites yet',
  prepare: stub => stub.records.sites.clear(),
});
captureManagementScene('people-no-matches', {
  screen: 'People',
  text: 'Nobody matches',
  act: page => page.getByLabel('Search people').fill('Zed'),
});

const params = { siteId: STUB_SITE_ID };
captureManagementScene('site-edit', { screen: 'SiteEdit', params, text: 'Company hub' });
captureManagementScene('site-invalid', {
  screen: 'SiteEdit',
  text: 'Enter a number from -90 to 90.',
  act: page => pressButton(page, 'Save site'),
});
captureManagementScene('site-delete', {
  screen: 'SiteEdit',
  params,
  text: 'Delete Buffalo Hub?',
  act: page => pressButton(page, 'Delete site'),
});
captureManagementScene('rule', {
  screen: 'RuleEdit',
  params,
  text: /normally filters out/,
  act: page => page.getByRole('radio', { name: 'Severe' }).click(),
});

captureManagementScene('invite', { screen: 'PersonInvite', text: 'Send invite' });
captureManagementScene('invite-no-site', {
  screen: 'PersonInvite',
  text: 'Add a site first',
  prepare: stub => stub.records.sites.clear(),
});

const personScenes: [string, Person][] = [
  ['active', employee],
  ['expired', expiredInvitee],
  ['other-sites', sharedEmployee],
  ['deactivated', deactivated],
];
for (const [name, { id: personId }] of personScenes) {
  captureManagementScene(`person-${name}`, {
    screen: 'PersonEdit',
    params: { personId },
    text: 'Save changes',
  });
}
captureManagementScene('person-last-lead', {
  screen: 'PersonEdit',
  params: { personId: self.id },
  text: /Every site needs a safety lead/,
  prepare: stub => stub.failRoute('updatePerson', 'last_lead'),
  async act(page) {
    await page.getByRole('radio', { name: /^Employee/ }).click();
    await pressButton(page, 'Save changes');
  },
});

async function chooseFile(page: Page) {
  await page.evaluate(
    "fakeDevice.documentPicker.setTextFile('Active staff, January.xlsx', 'email')",
  );
  await pressButton(page, 'Choose file');
}

captureManagementScene('import', { screen: 'PeopleImport', text: 'Add everyone at once' });
captureManagementScene('import-checking', {
  screen: 'PeopleImport',
  text: 'Checking your file',
  prepare: stub => stub.stallRoute('importPeople'),
  act: chooseFile,
});
captureManagementScene('import-refused', {
  screen: 'PeopleImport',
  text: /No Sites column/,
  prepare: stub => stub.failRoute('importPeople', 'import_missing_site_column'),
  act: chooseFile,
});
captureManagementScene('import-preview', {
  screen: 'PeopleImport',
  text: /^Preview/,
  act: chooseFile,
});
captureManagementScene('import-progress', {
  screen: 'PeopleImport',
  text: /^1,256 of/,
  async act(page) {
    await chooseFile(page);
    await pressButton(page, 'Import 1,997 people');
  },
});
