import { insertDraft, insertSourceEvent, type SiteRow } from '@frostcall/dev/seed/factories';
import type { TestServer } from '@frostcall/dev/testing/test-server';
import type { Page } from '@playwright/test';
import { openTab } from './app-page';

/** Inserts a pending Winter Storm Warning draft for `site`. */
export async function insertWeatherDraft({ context }: TestServer, site: SiteRow) {
  const sourceEvent = await insertSourceEvent(context);
  return insertDraft(context, site, { sourceEventId: sourceEvent.id });
}

/** Opens the queue's first Winter Storm Warning. */
export async function openFirstDraft(phone: Page) {
  await openTab(phone, 'Drafts');
  await phone
    .getByRole('button', { name: /^Winter Storm Warning/ })
    .first()
    .click();
}

export async function approveOpenDraft(phone: Page) {
  await phone.getByRole('button', { name: /^Approve & Send/ }).click();
  await phone.getByRole('button', { name: 'Send now' }).click();
}

/**
 * Approves the open draft, runs `changeDraft` when the approval request leaves the phone, and returns
 * the status of the response. The change therefore comes too late for a live update to show it.
 */
export async function approveDuringChange(phone: Page, changeDraft: () => Promise<unknown>) {
  await phone.route(
    '**/approve',
    async route => {
      await changeDraft();
      await route.continue();
    },
    { times: 1 },
  );
  const [response] = await Promise.all([
    phone.waitForResponse(
      candidate => candidate.url().endsWith('/approve') && candidate.request().method() === 'POST',
    ),
    approveOpenDraft(phone),
  ]);
  return response.status();
}
