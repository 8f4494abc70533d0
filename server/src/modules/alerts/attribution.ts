import type { WeatherSource } from '@frostcall/contract';

const SOURCE_NAMES: Record<WeatherSource, string> = {
  nws: 'Weather information from the National Weather Service',
  ipaws: 'Information from the federal public alert system (IPAWS)',
};

export function getAttribution(source: WeatherSource | undefined, isEdited: boolean): string {
  if (!source) return 'Written by your safety team.';
  const credit = `${SOURCE_NAMES[source]} is relayed as is.`;
  return isEdited ? `Edited by your safety team. ${credit}` : credit;
}
