import { randomUUID } from 'node:crypto';
import type { Draft, DraftDetail } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import {
  buildDraft,
  buildSentAlert,
  buildSite,
  getRelativeTime,
} from '@frostcall/dev/api-stub/builders';
import { buildRelatedDraft } from '@frostcall/dev/api-stub/modules/drafts';
import type { Page } from '@playwright/test';
import { getVisibleText, navigateTo, openTab } from '../support/app-page';
import { captureScene } from './capture';

type Step = (page: Page, stub: ApiStub) => Promise<unknown>;

const LONG_SITE_NAME =
  'Niagara Falls International Airport Cargo and Ground Equipment Maintenance Yard';
const LONG_TITLE =
  'Lake Effect Snow Warning: second and third shifts are cancelled, and all outbound trucks stay in the yard until Tuesday';

function buildEventDraft(event: string, values: Partial<Draft>) {
  return buildDraft({
    sourceEvent: { ...buildDraft().sourceEvent!, event },
    title: event,
    ...values,
  });
}

function addDrafts(stub: ApiStub, drafts: Draft[]) {
  for (const draft of drafts) stub.records.drafts.set(draft.id, draft);
}

function addStormDrafts(stub: ApiStub) {
  const batavia = { siteId: randomUUID(), siteName: 'Batavia Yard', memberCount: 58 };
  const erie = { siteId: randomUUID(), siteName: 'Erie Depot', memberCount: 96 };
  addDrafts(stub, [
    buildDraft({ kind: 'update', createdAt: getRelativeTime(-2) }),
    buildEventDraft('Cold Weather Advisory', {
      severity: 'Moderate',
      status: 'held',
      createdAt: getRelativeTime(-70),
    }),
    buildDraft({ ...batavia, createdAt: getRelativeTime(-2) }),
    buildEventDraft('Snow Squall Warning', {
      ...erie,
      severity: 'Severe',
      createdAt: getRelativeTime(0),
    }),
    buildEventDraft('Winter Weather Advisory', {
      ...erie,
      severity: 'Moderate',
      createdAt: getRelativeTime(-26),
    }),
  ]);
}

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();
const waitForText = (page: Page, text: string | RegExp) =>
  getVisibleText(page, text).first().waitFor();
const scrollToText = (page: Page, text: string) =>
  getVisibleText(page, text).scrollIntoViewIfNeeded();
const goOffline = (page: Page) => page.evaluate('window.fakeDevice.network.setOnline(false)');

function captureQueue(name: string, prepare: (stub: ApiStub) => void, step: Step) {
  captureScene(`drafts-${name}`, {
    role: 'lead',
    prepare,
    async show(page, stub) {
      await openTab(page, 'Drafts');
      await step(page, stub);
    },
  });
}

captureQueue('content', addStormDrafts, page => waitForText(page, 'All 5'));
captureQueue(
  'empty',
  () => undefined,
  page => waitForText(page, 'No drafts waiting'),
);
captureQueue(
  'no-sites',
  stub => stub.records.sites.clear(),
  page => waitForText(page, 'No sites to watch yet'),
);
captureQueue(
  'loading',
  stub => stub.stallRoute('listDrafts'),
  page => page.getByRole('progressbar').last().waitFor(),
);
captureQueue(
  'error',
  stub => stub.failRoute('listDrafts'),
  page => waitForText(page, "Couldn't load this"),
);
captureQueue('offline', addStormDrafts, async page => {
  await waitForText(page, 'All 5');
  await goOffline(page);
});
captureQueue(
  'long-text',
  stub => {
    const site = { siteName: LONG_SITE_NAME, memberCount: 10_000 };
    addDrafts(stub, [
      buildEventDraft('Lake Effect Snow Warning', {
        ...site,
        kind: 'update',
        isEdited: true,
        unlistedAt: getRelativeTime(-5),
      }),
      buildDraft({
        ...site,
        kind: 'manual',
        sourceEvent: null,
        title: LONG_TITLE,
        severity: 'Minor',
      }),
      buildEventDraft('Ice Storm Warning', { ...site, kind: 'all_clear' }),
    ]);
  },
  page => waitForText(page, 'All 3'),
);

function captureReview(
  name: string,
  values: Partial<Draft>,
  details: Partial<DraftDetail>,
  step?: Step,
) {
  const draft = buildDraft(values);
  captureScene(`draft-review-${name}`, {
    role: 'lead',
    prepare(stub) {
      addDrafts(stub, [{ ...draft }]);
      stub.records.draftDetails.set(draft.id, details);
    },
    async show(page, stub) {
      await navigateTo(page, 'DraftReview', { draftId: draft.id });
      await waitForText(page, 'Read the official text');
      await step?.(page, stub);
    },
  });
}

/** Types a title, then changes the draft as another lead would. */
async function changeDraftWhileTyping(page: Page, stub: ApiStub, changes: Partial<Draft>) {
  await page.getByLabel('Title').fill('Blizzard: stay home today');
  const [draft] = stub.records.drafts.values();
  Object.assign(draft!, changes, { version: 2 });
  stub.emitEvent('draft:updated', { draftId: draft!.id, siteId: draft!.siteId });
}

captureReview(
  'content',
  {
    kind: 'update',
    updateReasons: ['upgraded'],
    replacedEvent: 'Winter Storm Watch',
    channels: ['push', 'slack', 'email'],
    body: 'WHAT: Blizzard conditions. Snow totals of 18 to 24 inches.',
  },
  { availableChannels: ['push', 'slack', 'teams', 'email'], relatedDrafts: [buildRelatedDraft()] },
  page => page.getByLabel('Title').fill('Blizzard: second shift is cancelled'),
);
captureReview(
  'long-text',
  {
    siteName: LONG_SITE_NAME,
    memberCount: 10_000,
    title: LONG_TITLE,
    body: 'Travel could be very difficult to impossible here. '.repeat(40).slice(0, 2000),
    kind: 'update',
    status: 'held',
    updateReasons: ['later_end', 'more_snow', 'ice'],
    matchReason: 'county_outside_polygon',
    unlistedAt: getRelativeTime(-5),
  },
  {},
);
captureReview(
  'all-clear',
  {
    kind: 'all_clear',
    title: 'All clear: Blizzard Warning cancelled',
    body: 'The Blizzard Warning has been cancelled.',
  },
  {},
);
captureReview('offline', {}, {}, goOffline);
captureReview('invalid', {}, {}, async page => {
  await page.getByLabel('Title').fill('');
  await pressButton(page, /^Approve & Send/);
});
captureReview('confirm', {}, {}, page => pressButton(page, /^Approve & Send/));
captureReview('discard', {}, {}, page => pressButton(page, 'Discard'));

const relatedDrafts = [
  'Batavia Yard',
  'Erie Depot',
  'Hamburg Store',
  LONG_SITE_NAME,
  'Olean Plant',
  'Warsaw Yard',
].map((siteName, index) =>
  buildRelatedDraft({
    siteName,
    availableChannels: index % 2 ? ['push', 'teams'] : ['push', 'slack'],
  }),
);
captureReview('sites', { channels: ['push', 'slack'] }, { relatedDrafts }, async page => {
  await page.getByRole('switch', { name: 'Select all' }).click();
  await scrollToText(page, 'Read the official text');
});
captureReview('sites-confirm', { channels: ['push', 'slack'] }, { relatedDrafts }, async page => {
  await page.getByRole('switch', { name: 'Select all' }).click();
  await pressButton(page, /^Approve & Send/);
});

const { sourceEvent, officialText } = buildSentAlert();
const editedSource = {
  sourceEvent: { ...sourceEvent!, endsAt: getRelativeTime(900) },
  officialText: {
    ...officialText!,
    issuedAt: getRelativeTime(-400),
    description: officialText!.description!.replace('18 to 24', '10 to 14'),
  },
};
captureReview('source-changed', { isEdited: true }, { editedSource });
captureReview('source-changes', { isEdited: true }, { editedSource }, page =>
  pressButton(page, /See what changed/),
);

captureReview('outdated', {}, {}, async (page, stub) => {
  await changeDraftWhileTyping(page, stub, { title: 'Second shift is cancelled' });
  await waitForText(page, 'Show the new version');
});
captureReview('new-version', { body: 'WHAT: Blizzard conditions.' }, {}, async (page, stub) => {
  await changeDraftWhileTyping(page, stub, { title: 'Second shift is cancelled' });
  await pressButton(page, 'Show the new version');
});
captureReview('sent', {}, {}, async (page, stub) => {
  await changeDraftWhileTyping(page, stub, { status: 'sent' });
  await waitForText(page, 'Already sent');
});

for (const status of ['discarded', 'expired'] as const) {
  const draft = buildDraft({ status });
  captureScene(`draft-review-${status}`, {
    role: 'lead',
    prepare: stub => addDrafts(stub, [draft]),
    async show(page) {
      await navigateTo(page, 'DraftReview', { draftId: draft.id });
      await waitForText(page, 'Back to drafts');
    },
  });
}
captureScene('draft-review-loading', {
  role: 'lead',
  prepare: stub => stub.stallRoute('getDraft'),
  show: page => navigateTo(page, 'DraftReview', { draftId: randomUUID() }),
});
captureScene('draft-review-error', {
  role: 'lead',
  prepare: stub => stub.failRoute('getDraft'),
  async show(page) {
    await navigateTo(page, 'DraftReview', { draftId: randomUUID() });
    await waitForText(page, "Couldn't load this");
  },
});

function addSites(stub: ApiStub) {
  for (const name of ['Erie Depot', LONG_SITE_NAME]) {
    const site = buildSite({ name });
    stub.records.sites.set(site.id, site);
  }
}

captureQueue(
  'new-template',
  () => undefined,
  async page => {
    await pressButton(page, 'New message');
    await page.getByRole('radio', { name: 'Site closed' }).click();
  },
);
captureQueue('new-invalid', addSites, async page => {
  await pressButton(page, 'New message');
  await pressButton(page, 'Continue to review');
});
captureQueue('new-sites', addSites, async page => {
  await pressButton(page, 'New message');
  await pressButton(page, 'Choose a site');
});
