import { normalizeSiteName } from '../../sites/site-name';
import type { LeadScope } from '../lead-scope';

export type SiteScope = Pick<LeadScope, 'siteNames' | 'heldSiteIds'>;
export type SiteMatch = { siteIds: string[] } | { unknownName: string };

/** Splits before each run of separators, so that the parts can be joined again. */
function splitAtSeparators(text: string): string[] {
  return text.split(/(?<![,;|])(?=[,;|])/);
}

/**
 * Returns the function that reads a cell's list of site names. A name can itself hold a separator,
 * as in "Buffalo, NY", so the longest run of parts that names a site wins.
 */
export function createSiteMatcher(scope: SiteScope): (cell: string) => SiteMatch {
  const siteIdsByName = new Map<string, string>();
  let maxPartCount = 1;
  for (const [id, name] of scope.siteNames) {
    siteIdsByName.set(normalizeSiteName(name), id);
    maxPartCount = Math.max(maxPartCount, splitAtSeparators(name).length);
  }

  function findLongestName(parts: string[]): { name: string; partCount: number; id?: string } {
    const name = parts
      .join('')
      .replace(/^[,;|]+/, '')
      .trim();
    const id = siteIdsByName.get(normalizeSiteName(name));
    if (id || parts.length === 1) return { name, partCount: parts.length, id };
    return findLongestName(parts.slice(0, -1));
  }

  return cell => {
    const parts = splitAtSeparators(cell.replace(/[\r\n]+/g, ';'));
    const siteIds = new Set<string>();
    let index = 0;
    while (index < parts.length) {
      const { name, partCount, id } = findLongestName(parts.slice(index, index + maxPartCount));
      if (id && scope.heldSiteIds.has(id)) siteIds.add(id);
      else if (name !== '') return { unknownName: name };
      index += partCount;
    }
    return { siteIds: [...siteIds] };
  };
}
