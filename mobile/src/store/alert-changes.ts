import type { Page, SentAlert } from '@frostcall/contract';
import { createAction } from '@reduxjs/toolkit';

export type AlertChange =
  | { type: 'insert'; alert: SentAlert }
  | {
      type: 'update';
      alertId: string;
      values: Partial<Pick<SentAlert, 'checkIn' | 'replacedByAlertId'>>;
    };

/** Applies a change that the server reported to every cached copy of the alert, with no refetch. */
export const alertChanged = createAction<AlertChange>('alerts/changed');

export function applyChangeToAlert<Alert extends SentAlert>(
  alert: Alert,
  change: AlertChange,
): Alert {
  return change.type === 'update' && change.alertId === alert.id
    ? { ...alert, ...change.values }
    : alert;
}

/** `siteId` is the filter of the feed that `pages` belong to. */
export function applyChangeToPages(
  pages: Page<SentAlert>[],
  change: AlertChange,
  siteId?: string,
): Page<SentAlert>[] {
  if (change.type === 'update') {
    return pages.map(page => ({
      ...page,
      items: page.items.map(alert => applyChangeToAlert(alert, change)),
    }));
  }

  const { alert } = change;
  const [firstPage, ...otherPages] = pages;
  const isListed = pages.some(page => page.items.some(item => item.id === alert.id));
  if (!firstPage || isListed || (siteId && siteId !== alert.siteId)) return pages;
  const items = [alert, ...firstPage.items].sort(
    (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
  );
  return [{ ...firstPage, items }, ...otherPages];
}
