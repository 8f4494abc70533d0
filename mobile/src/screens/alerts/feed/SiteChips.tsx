import type { SentAlert, Site } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/common/Chip';

/** A user with more sites gets a chip only for each site that has a listed alert. */
const MAX_CHIP_COUNT = 20;

interface SiteChipsProps {
  sites: Site[];
  alerts: SentAlert[];
  selectedSiteId?: string;
  onSelect: (siteId?: string) => void;
}

export function SiteChips({
  sites,
  alerts,
  selectedSiteId,
  onSelect,
}: SiteChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (sites.length < 2 || alerts.length === 0) return null;
  const listedSiteIds = new Set([selectedSiteId, ...alerts.map(alert => alert.siteId)]);
  const chipSites =
    sites.length > MAX_CHIP_COUNT ? sites.filter(site => listedSiteIds.has(site.id)) : sites;

  return (
    <ChipRow>
      <Chip
        label={t('alerts.feed.allSites')}
        isSelected={!selectedSiteId}
        onPress={() => onSelect(undefined)}
      />
      {chipSites.map(site => (
        <Chip
          key={site.id}
          label={site.name}
          isSelected={site.id === selectedSiteId}
          onPress={() => onSelect(site.id)}
        />
      ))}
    </ChipRow>
  );
}
