import type { SolelyLedSites } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import type { QueryState } from '../../components/common/QueryStates';

const MAX_NAMED_SITE_COUNT = 3;

export function LastLeadWarning({
  query,
}: {
  query: QueryState & { data?: SolelyLedSites };
}): ReactElement | null {
  const { t } = useTranslation();
  if (query.error && !query.data) {
    return (
      <Notice
        tone="warning"
        message={t('account.delete.leadCheckFailed')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  const sites = query.data?.sites ?? [];
  if (sites.length === 0) return null;

  const names = sites.slice(0, MAX_NAMED_SITE_COUNT).map(site => site.name);
  const unnamedCount = sites.length - names.length;
  if (unnamedCount > 0) names.push(t('account.delete.moreSites', { count: unnamedCount }));
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={t('account.delete.lastLead', { count: sites.length, siteNames: names.join(', ') })}
      message={t('account.delete.lastLeadEffect')}
    />
  );
}
