import { getSeverityRank, type Draft } from '@frostcall/contract';

export const QUEUE_FILTERS = ['all', 'pending', 'held'] as const;
export type QueueFilter = (typeof QUEUE_FILTERS)[number];

export interface SiteSection extends Pick<Draft, 'siteName' | 'memberCount'> {
  key: string;
  data: Draft[];
}

export function filterDrafts(drafts: Draft[], filter: QueueFilter): Draft[] {
  return filter === 'all' ? drafts : drafts.filter(draft => draft.status === filter);
}

/** Pending before held, then by descending severity. An all-clear ranks below any warning. */
function compareDrafts(first: Draft, second: Draft): number {
  return (
    Number(first.status === 'held') - Number(second.status === 'held') ||
    Number(first.kind === 'all_clear') - Number(second.kind === 'all_clear') ||
    getSeverityRank(second.severity) - getSeverityRank(first.severity) ||
    second.memberCount - first.memberCount ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** One section per site. The site with the most urgent draft comes first. */
export function groupDraftsBySite(drafts: Draft[]): SiteSection[] {
  const sections = new Map<string, SiteSection>();
  for (const draft of [...drafts].sort(compareDrafts)) {
    const { siteId, siteName, memberCount } = draft;
    const section = sections.get(siteId) ?? { key: siteId, siteName, memberCount, data: [] };
    section.data.push(draft);
    sections.set(siteId, section);
  }
  return [...sections.values()];
}
