import type { Site } from '@frostcall/contract';

/** A list of this many sites or more gets a search field. */
export const MIN_SEARCHABLE_SITE_COUNT = 9;

export function filterSites(sites: Site[], search: string): Site[] {
  const text = search.trim().toLowerCase();
  return sites.filter(site => site.name.toLowerCase().includes(text));
}
