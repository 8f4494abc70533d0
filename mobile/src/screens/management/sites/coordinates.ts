export type Axis = 'lat' | 'lon';

const HEMISPHERES = { lat: 'NS', lon: 'EW' } as const;
const COORDINATE_PATTERN = /^([-+−–]?)\s*(\d+(?:[.,]\d+)?)\s*°?\s*([NSEW]?)$/i;
const PAIR_PATTERN = /^\(?([-+−–]?[\d.]+\s*°?\s*[NS]?)[\s,;]+([-+−–]?[\d.]+\s*°?\s*[EW]?)\)?$/i;

/** Reads decimal degrees such as "-78.87" or "78.87° W". Returns null for any other text. */
export function parseCoordinate(text: string, axis: Axis): number | null {
  const [, sign = '', digits, hemisphere = ''] =
    COORDINATE_PATTERN.exec(text.trim().toUpperCase()) ?? [];
  if (!digits || !HEMISPHERES[axis].includes(hemisphere) || (sign && hemisphere)) return null;
  const isNegative = /[-−–SW]/.test(sign + hemisphere);
  return Number(digits.replace(',', '.')) * (isNegative ? -1 : 1);
}

/** Reads "42.88, -78.87" or "42.88° N, 78.87° W". "42,88" is one number with a decimal comma. */
export function parseCoordinatePair(text: string): Record<Axis, number> | null {
  if (COORDINATE_PATTERN.test(text.trim())) return null;
  const [, latText = '', lonText = ''] = PAIR_PATTERN.exec(text.trim()) ?? [];
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return lat === null || lon === null ? null : { lat, lon };
}
