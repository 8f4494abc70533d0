/** Postal abbreviations by state FIPS code. `00` stands for the whole country. */
// prettier-ignore
const STATE_CODES: Record<string, string> = {
  '00': 'US', '01': 'AL', '02': 'AK', '04': 'AZ', '05': 'AR', '06': 'CA', '08': 'CO', '09': 'CT',
  '10': 'DE', '11': 'DC', '12': 'FL', '13': 'GA', '15': 'HI', '16': 'ID', '17': 'IL', '18': 'IN',
  '19': 'IA', '20': 'KS', '21': 'KY', '22': 'LA', '23': 'ME', '24': 'MD', '25': 'MA', '26': 'MI',
  '27': 'MN', '28': 'MS', '29': 'MO', '30': 'MT', '31': 'NE', '32': 'NV', '33': 'NH', '34': 'NJ',
  '35': 'NM', '36': 'NY', '37': 'NC', '38': 'ND', '39': 'OH', '40': 'OK', '41': 'OR', '42': 'PA',
  '44': 'RI', '45': 'SC', '46': 'SD', '47': 'TN', '48': 'TX', '49': 'UT', '50': 'VT', '51': 'VA',
  '53': 'WA', '54': 'WV', '55': 'WI', '56': 'WY', '60': 'AS', '66': 'GU', '69': 'MP', '72': 'PR',
  '78': 'VI',
};

/**
 * Converts a SAME code to a county zone code: `024031` to `MDC031`. The first digit, a part of the
 * county, is ignored. County `000` is the whole state. Null for a marine or unknown area.
 */
export function convertSameCode(sameCode: string): string | null {
  const [, stateFips = '', countyFips] = /^\d(\d{2})(\d{3})$/.exec(sameCode) ?? [];
  const stateCode = STATE_CODES[stateFips];
  return stateCode ? `${stateCode}C${countyFips}` : null;
}

/** Adds the statewide and nationwide codes that contain `zoneCodes`. */
export function addEnclosingZoneCodes(zoneCodes: string[]): string[] {
  const stateZoneCodes = zoneCodes.map(zoneCode => `${zoneCode.slice(0, 2)}C000`);
  return [...new Set([...zoneCodes, ...stateZoneCodes, 'USC000'])];
}
