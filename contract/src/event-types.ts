import type { Severity } from './severity';

export interface EventType {
  name: string;
  group: 'snow' | 'ice' | 'cold' | 'avalanche' | 'public';
  /** The severity that the source usually assigns, or `Unknown`. */
  typicalSeverity: Severity;
}

/** The events that a weather rule offers. The `public` group comes from the IPAWS feed. */
export const EVENT_TYPES: EventType[] = [
  { name: 'Blizzard Warning', group: 'snow', typicalSeverity: 'Extreme' },
  { name: 'Lake Effect Snow Warning', group: 'snow', typicalSeverity: 'Extreme' },
  { name: 'Winter Storm Warning', group: 'snow', typicalSeverity: 'Severe' },
  { name: 'Winter Storm Watch', group: 'snow', typicalSeverity: 'Severe' },
  { name: 'Snow Squall Warning', group: 'snow', typicalSeverity: 'Severe' },
  { name: 'Winter Weather Advisory', group: 'snow', typicalSeverity: 'Moderate' },
  { name: 'Ice Storm Warning', group: 'ice', typicalSeverity: 'Unknown' },
  { name: 'Freezing Fog Advisory', group: 'ice', typicalSeverity: 'Unknown' },
  { name: 'Extreme Cold Warning', group: 'cold', typicalSeverity: 'Severe' },
  { name: 'Extreme Cold Watch', group: 'cold', typicalSeverity: 'Unknown' },
  { name: 'Cold Weather Advisory', group: 'cold', typicalSeverity: 'Moderate' },
  { name: 'Avalanche Warning', group: 'avalanche', typicalSeverity: 'Unknown' },
  { name: 'Avalanche Watch', group: 'avalanche', typicalSeverity: 'Unknown' },
  { name: 'Avalanche Advisory', group: 'avalanche', typicalSeverity: 'Unknown' },
  { name: 'Local Area Emergency', group: 'public', typicalSeverity: 'Unknown' },
  { name: 'Civil Emergency Message', group: 'public', typicalSeverity: 'Unknown' },
  { name: 'Civil Danger Warning', group: 'public', typicalSeverity: 'Unknown' },
  { name: 'Shelter in Place Warning', group: 'public', typicalSeverity: 'Unknown' },
];

/** The event types of a new site's rule. */
export const DEFAULT_EVENT_TYPES = EVENT_TYPES.map(eventType => eventType.name);

/** The Wind Chill products were renamed in October 2024. */
const RENAMED_EVENTS = new Map([
  ['Wind Chill Warning', 'Extreme Cold Warning'],
  ['Wind Chill Watch', 'Extreme Cold Watch'],
  ['Wind Chill Advisory', 'Cold Weather Advisory'],
]);

export function getCurrentEventName(event: string): string {
  return RENAMED_EVENTS.get(event) ?? event;
}

/** Finds `event` in `EVENT_TYPES` by its current or retired name. */
export function findEventType(event: string): EventType | undefined {
  const name = getCurrentEventName(event);
  return EVENT_TYPES.find(eventType => eventType.name === name);
}
