import { randomUUID } from 'node:crypto';
import type { ChannelType } from '@frostcall/contract';
import { insertDraft } from '@frostcall/dev/seed/factories';
import type { TestOrganization, TestServer } from '@frostcall/dev/testing/test-server';
import type { AlertRow } from '../src/modules/alerts/schema';

export const ALL_DELIVERY_TYPES: AlertRow['channels'] = ['push', 'slack', 'teams', 'email'];

export function createAddress() {
  return `${randomUUID()}@lakeside.example`;
}

/** Adds a channel with a unique target, and returns it with that target unmasked. */
export async function addChannel(
  { lead, site }: TestOrganization,
  type: ChannelType,
  target = type === 'email' ? createAddress() : `https://${type}.example/hook/${randomUUID()}`,
) {
  return { ...(await lead.createChannel({ params: site, body: { type, target } })), target };
}

/** Approves a new draft with a unique title. Its jobs may still be running on return. */
export async function approveAlert(
  server: TestServer,
  { lead, site }: TestOrganization,
  values: Partial<AlertRow> = {},
) {
  const draft = await insertDraft(server.context, site, {
    title: randomUUID(),
    channels: ALL_DELIVERY_TYPES,
    ...values,
  });
  await lead.approveDraft({ params: draft, body: { version: 1 } });
  return draft;
}

export function getAlertEmails(server: TestServer, address: string, alert: AlertRow) {
  return server.smtp.getEmailsTo(address).filter(email => email.text.includes(alert.title));
}
