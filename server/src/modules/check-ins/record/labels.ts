import type { AuditEventType, DeliveryType, ResponseFilter } from '@frostcall/contract';

export const RESPONSE_LABELS: Record<ResponseFilter, string> = {
  got_it: 'Got it',
  safe: "I'm safe",
  need_help: 'I need help',
  no_response: 'No response',
};

export const DELIVERY_TYPE_LABELS: Record<DeliveryType, string> = {
  push: 'Push',
  slack: 'Slack',
  teams: 'Teams',
  email: 'Email',
};

export const EVENT_LABELS: Record<AuditEventType, string> = {
  drafted: 'Drafted',
  refreshed: 'Updated from the weather source',
  edited: 'Edited',
  held: 'Held',
  released: 'Released',
  discarded: 'Discarded',
  expired: 'Expired',
  approved: 'Approved',
  sent: 'Sent',
  delivered: 'Delivered',
  delivery_failed: 'Delivery failed',
  delivery_retried: 'Delivery retried',
  reminded: 'Reminded',
  responded: 'Responded',
  help_requested: 'Help requested',
  help_acknowledged: 'Help acknowledged',
  help_resolved: 'Help resolved',
};
