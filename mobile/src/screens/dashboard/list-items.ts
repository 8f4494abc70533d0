import type { DashboardRow, HelpRequest } from '@frostcall/contract';

interface GroupPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type DashboardItem =
  | ({ type: 'help'; key: string; request: HelpRequest } & GroupPosition)
  | ({ type: 'member'; key: string; row: DashboardRow } & GroupPosition)
  | { type: 'deliveryAndRecord'; key: string }
  | { type: 'membersTitle'; key: string };

function getGroupPosition(index: number, group: unknown[]): GroupPosition {
  return { isFirst: index === 0, isLast: index === group.length - 1 };
}

/** Pins the unresolved help requests above everything else. */
export function buildDashboardItems(
  pagedRows: DashboardRow[],
  isFiltered: boolean,
): DashboardItem[] {
  // A member whose response changes between two page requests can be on both pages.
  const rows = [...new Map(pagedRows.map(row => [row.userId, row])).values()];
  const requests: HelpRequest[] = [];
  const memberRows: DashboardRow[] = [];
  for (const row of rows) {
    if (row.helpRequest && row.helpRequest.status !== 'resolved') requests.push(row.helpRequest);
    else memberRows.push(row);
  }

  return [
    ...requests.map((request, index): DashboardItem => ({
      type: 'help',
      key: request.id,
      request,
      ...getGroupPosition(index, requests),
    })),
    ...(isFiltered ? [] : [{ type: 'deliveryAndRecord', key: 'deliveryAndRecord' } as const]),
    ...(isFiltered || memberRows.length === 0
      ? []
      : [{ type: 'membersTitle', key: 'membersTitle' } as const]),
    ...memberRows.map((row, index): DashboardItem => ({
      type: 'member',
      key: row.userId,
      row,
      ...getGroupPosition(index, memberRows),
    })),
  ];
}
