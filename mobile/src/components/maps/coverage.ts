import type { Coordinate } from '../../device/maps';

/** Rough `[south, west, north, east]` bounds, for a hint only. The weather service decides coverage. */
const COVERAGE_BOUNDS = [
  [24, -125.5, 49.5, -66.5], // Contiguous states
  [51, -180, 72, -129.5], // Alaska
  [51, 172, 53.5, 180], // Western Aleutian Islands
  [18.5, -161, 22.5, -154.5], // Hawaii
  [17.5, -68.5, 18.7, -64.3], // Puerto Rico and the Virgin Islands
  [13, 144, 21, 146.5], // Guam and the Northern Mariana Islands
  [-15, -171.5, -11, -168], // American Samoa
] as const;

export type CoordinateProblem = 'lonSign' | 'latSign' | 'swapped' | 'outside';

function isNearCoverage({ lat, lon }: Coordinate): boolean {
  return COVERAGE_BOUNDS.some(
    ([south, west, north, east]) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
}

/** The likely typing error in a coordinate that is far from the United States, or null. */
export function findCoordinateProblem({ lat, lon }: Coordinate): CoordinateProblem | null {
  if (isNearCoverage({ lat, lon })) return null;
  if (isNearCoverage({ lat, lon: -lon })) return 'lonSign';
  if (isNearCoverage({ lat: -lat, lon })) return 'latSign';
  return isNearCoverage({ lat: lon, lon: lat }) ? 'swapped' : 'outside';
}
