/**
 * The form in which site names are compared, for uniqueness and for import.
 * It ignores letter case, accents, spacing, and the typographic punctuation that editors substitute.
 */
export function normalizeSiteName(name: string): string {
  return name
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/["“”]/g, '')
    .replace(/\p{Dash}/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([,;|]) ?/g, '$1')
    .trim();
}
