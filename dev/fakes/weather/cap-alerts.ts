import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';

export interface CapAlertValues {
  id?: string;
  sender?: string;
  status?: string;
  /** A Cancel gets no `info` block. */
  msgType?: 'Alert' | 'Update' | 'Cancel';
  referencedIds?: string[];
  sameEventCode?: string;
  severity?: string;
  headline?: string;
  description?: string;
  instruction?: string;
  parameters?: Record<string, string>;
  /** In CAP's notation: `lat,lon` pairs separated by spaces. */
  polygons?: string[];
  /** In CAP's notation: `lat,lon radius`, in km. */
  circles?: string[];
  sameCodes?: string[];
  sent?: Date;
  expires?: Date;
}

function formatElement(name: string, text: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  return `<${name}>${escapedText}</${name}>`;
}

function formatNamedValue(name: string, valueName: string, value: string): string {
  return `<${name}>${formatElement('valueName', valueName)}${formatElement('value', value)}</${name}>`;
}

function formatCapTime(time: Date): string {
  return `${time.toISOString().slice(0, 19)}-00:00`;
}

function formatInfo(values: CapAlertValues, sent: Date): string {
  const {
    sameEventCode = 'LAE',
    severity = 'Severe',
    headline = 'Travel ban in Erie County',
    description = 'A travel ban is in effect for all of Erie County because of whiteout conditions.',
    instruction = 'Stay off the roads until the ban is lifted.',
    parameters = {},
    polygons = [],
    circles = [],
    sameCodes = ['036029'],
    expires = addHours(sent, 6),
  } = values;
  return `<info>
    <language>en-US</language>
    <event>Emergency</event>
    ${formatElement('severity', severity)}
    ${formatNamedValue('eventCode', 'SAME', sameEventCode)}
    ${formatElement('expires', formatCapTime(expires))}
    <senderName>Erie County Emergency Services</senderName>
    ${formatElement('headline', headline)}
    ${formatElement('description', description)}
    ${formatElement('instruction', instruction)}
    ${Object.entries(parameters)
      .map(([name, value]) => formatNamedValue('parameter', name, value))
      .join('')}
    <area>
      <areaDesc>Erie County</areaDesc>
      ${polygons.map(polygon => formatElement('polygon', polygon)).join('')}
      ${circles.map(circle => formatElement('circle', circle)).join('')}
      ${sameCodes.map(sameCode => formatNamedValue('geocode', 'SAME', sameCode)).join('')}
    </area>
  </info>`;
}

/** Builds a CAP 1.2 `alert` element. The default is a Local Area Emergency for Erie County, New York. */
export function buildCapAlert(values: CapAlertValues = {}): string {
  const {
    id = randomUUID(),
    sender = 'alerts@erie.example',
    status = 'Actual',
    msgType = 'Alert',
    referencedIds = [],
    sent = new Date(),
  } = values;
  const references = referencedIds.map(
    referencedId => `${sender},${referencedId},${formatCapTime(sent)}`,
  );
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">
    ${formatElement('identifier', id)}
    ${formatElement('sender', sender)}
    ${formatElement('sent', formatCapTime(sent))}
    ${formatElement('status', status)}
    ${formatElement('msgType', msgType)}
    <scope>Public</scope>
    ${formatElement('references', references.join(' '))}
    ${msgType === 'Cancel' ? '' : formatInfo(values, sent)}
  </alert>`;
}

export function buildCapFeed(alerts: string[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?><ns1:alerts xmlns:ns1="http://gov.fema.ipaws.services/feed">${alerts.join('')}</ns1:alerts>`;
}
