import { randomUUID } from 'node:crypto';
import type { Account, Alert, Draft, Role, SentAlertDetail, Site } from '@frostcall/contract';

// Builders for the stub's records. Each returns a valid record with `values` applied on top.

export const STUB_ORG_ID = '00000000-0000-4000-8000-000000000001';
export const STUB_USER_ID = '00000000-0000-4000-8000-000000000002';
export const STUB_SITE_ID = '00000000-0000-4000-8000-000000000003';

/** The ISO time `minutes` from now. Negative values are in the past. */
export function getRelativeTime(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildAccount(role: Role): Account {
  const createdAt = getRelativeTime(-100_000);
  return {
    user: {
      id: STUB_USER_ID,
      email: 'maya.ortiz@lakeside.example',
      displayName: 'Maya Ortiz',
      phone: null,
      biometricEnabled: false,
      notificationsEnabled: true,
      createdAt,
    },
    membership: {
      id: randomUUID(),
      orgId: STUB_ORG_ID,
      userId: STUB_USER_ID,
      role,
      siteIds: [STUB_SITE_ID],
      status: 'active',
      invitedAt: createdAt,
    },
    organization: {
      id: STUB_ORG_ID,
      name: 'Lakeside Logistics',
      subscriptionActive: true,
      publicAlertsEnabled: false,
      createdAt,
    },
  };
}

export function buildSite(values: Partial<Site> = {}): Site {
  return {
    id: randomUUID(),
    orgId: STUB_ORG_ID,
    name: 'Buffalo Hub',
    lat: 42.8864,
    lon: -78.8784,
    zoneCodes: ['NYZ010', 'NYC029'],
    isHub: true,
    timeZone: 'America/New_York',
    ...values,
  };
}

const STORM_TEXT = [
  'WHAT: Blizzard conditions. Snow totals of 18 to 24 inches and gusts up to 60 mph.',
  'WHERE: Northern Erie and Genesee counties.',
  'IMPACTS: Travel could be impossible in whiteouts.',
].join('\n\n');

function buildAlert(): Alert {
  return {
    id: randomUUID(),
    orgId: STUB_ORG_ID,
    siteId: STUB_SITE_ID,
    siteName: 'Buffalo Hub',
    siteTimeZone: 'America/New_York',
    sourceEventId: 'urn:stub:blizzard',
    sourceEvent: {
      source: 'nws',
      event: 'Blizzard Warning',
      startsAt: getRelativeTime(-160),
      endsAt: getRelativeTime(1500),
    },
    kind: 'initial',
    title: 'Blizzard Warning',
    body: STORM_TEXT,
    severity: 'Extreme',
    status: 'pending',
    channels: ['push'],
    isEdited: false,
    attribution: 'Weather information from the National Weather Service is relayed as is.',
    createdAt: getRelativeTime(-6),
    editedBy: null,
    approvedBy: null,
    sentAt: null,
  };
}

export function buildSentAlert(values: Partial<SentAlertDetail> = {}): SentAlertDetail {
  return {
    ...buildAlert(),
    status: 'sent',
    sentAt: getRelativeTime(-4),
    previousAlertId: null,
    replacedByAlertId: null,
    checkIn: null,
    officialText: {
      senderName: 'NWS Buffalo NY',
      severity: 'Extreme',
      headline: 'Blizzard Warning issued by NWS Buffalo NY',
      description: STORM_TEXT,
      instruction: 'Travel should be restricted to emergencies only.',
      issuedAt: getRelativeTime(-160),
      effective: getRelativeTime(-160),
      expires: getRelativeTime(400),
    },
    ...values,
  };
}

export function buildDraft(values: Partial<Draft> = {}): Draft {
  return {
    ...buildAlert(),
    version: 1,
    memberCount: 214,
    matchReason: 'forecast_zone',
    updateReasons: [],
    replacedEvent: null,
    unlistedAt: null,
    ...values,
  };
}
