import { EVENT_TYPES, type Draft, type EventType } from '@frostcall/contract';
import type { IconName } from '../../../components/common/Icon';

const GROUP_ICONS: Record<EventType['group'], IconName> = {
  snow: 'weather-snowy-heavy',
  ice: 'weather-snowy-rainy',
  cold: 'snowflake-thermometer',
  avalanche: 'landslide',
  public: 'alert-outline',
};

export function getDraftIcon({ kind, sourceEvent }: Draft): IconName {
  if (kind === 'all_clear') return 'weather-sunny';
  if (!sourceEvent) return 'bullhorn-outline';
  if (sourceEvent.event === 'Snow Squall Warning') return 'weather-windy';
  const eventType = EVENT_TYPES.find(({ name }) => name === sourceEvent.event);
  return GROUP_ICONS[eventType?.group ?? 'public'];
}
