import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { buildNwsFeature, type NwsFeatureValues } from '../fakes/weather/nws-features';

function buildDescription(what: string, where: string, impacts: string): string {
  return `* WHAT...${what}\n\n* WHERE...${where}\n\n* IMPACTS...${impacts}`;
}

const HAZARDS: (NwsFeatureValues & { durationHours: number })[] = [
  {
    event: 'Blizzard Warning',
    zoneCodes: ['NYZ010', 'NYZ011'],
    durationHours: 38,
    description: buildDescription(
      'Blizzard conditions. Snow totals of 18 to 24 inches and gusts up to 60 mph.',
      'Northern Erie and Genesee counties.',
      'Travel could be impossible in whiteouts.',
    ),
  },
  {
    event: 'Winter Weather Advisory',
    zoneCodes: ['PAZ001'],
    durationHours: 14,
    description: buildDescription(
      'Snow and freezing drizzle. Snow totals of 2 to 4 inches and a glaze of ice.',
      'Northern Erie county.',
      'Plan on slippery roads, lots and loading ramps.',
    ),
  },
  {
    event: 'Lake Effect Snow Warning',
    zoneCodes: ['NYZ019'],
    durationHours: 30,
    description: buildDescription(
      'Heavy lake effect snow. Totals of 10 to 20 inches in the most persistent bands.',
      'Chautauqua county.',
      'The Thruway could close with little notice.',
    ),
  },
  {
    event: 'Cold Weather Advisory',
    zoneCodes: ['NYZ010', 'NYZ003'],
    durationHours: 20,
    description: buildDescription(
      'Wind chills as low as 20 below zero.',
      'Northern Erie and Monroe counties.',
      'Frostbite can occur on exposed skin in 30 minutes.',
    ),
  },
];

/** The storm in progress at `seededAt`. The same time gives the same messages on every run. */
export function buildSampleStorm(seededAt: Date): object[] {
  const sent = addHours(startOfHour(seededAt), -2);
  return HAZARDS.map(({ durationHours, ...values }, index) =>
    buildNwsFeature({
      ...values,
      id: `urn:sample:${index}`,
      eventNumber: index + 1,
      sent,
      ends: addHours(sent, durationHours),
    }),
  );
}
