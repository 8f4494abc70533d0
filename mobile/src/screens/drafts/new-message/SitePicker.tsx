import type { Site } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BottomSheet } from '../../../components/common/BottomSheet';
import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/FieldError';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow, OptionRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { Text } from '../../../components/common/Text';
import { FieldGroup } from '../FieldGroup';

const MIN_SEARCHABLE_SITE_COUNT = 8;
/** The sheet is not virtualized, so the search reaches the sites beyond this count. */
const MAX_LISTED_SITE_COUNT = 50;

interface SitePickerProps {
  sites: Site[];
  siteId: string;
  onChange: (siteId: string) => void;
  error: string | undefined;
}

export function SitePicker({ sites, siteId, onChange, error }: SitePickerProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const selectedSite = sites.find(site => site.id === siteId);
  const searchTerm = searchText.trim().toLowerCase();
  const matchingSites = sites.filter(site => site.name.toLowerCase().includes(searchTerm));
  const omittedCount = matchingSites.length - MAX_LISTED_SITE_COUNT;
  const closeSheet = (): void => setIsSheetOpen(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function selectSite(site: Site): void {
    onChange(site.id);
    closeSheet();
  }

  return (
    <FieldGroup label={t('drafts.newMessage.site')}>
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={selectedSite?.name ?? t('drafts.newMessage.chooseSite')}
          onPress={selectedSite && sites.length === 1 ? undefined : openSheet}
        />
      </ListGroup>
      <FieldError message={error} />
      <BottomSheet
        isVisible={isSheetOpen}
        onClose={closeSheet}
        title={t('drafts.newMessage.chooseSite')}
        footer={
          <Button
            label={t('common.cancel')}
            variant="outlined"
            tone="neutral"
            onPress={closeSheet}
          />
        }
      >
        {sites.length >= MIN_SEARCHABLE_SITE_COUNT && (
          <SearchField
            label={t('drafts.newMessage.searchSites')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        {matchingSites.length > 0 ? (
          <ListGroup>
            {matchingSites.slice(0, MAX_LISTED_SITE_COUNT).map(site => (
              <OptionRow
                key={site.id}
                role="radio"
                title={site.name}
                isSelected={site.id === siteId}
                onPress={() => selectSite(site)}
              />
            ))}
          </ListGroup>
        ) : (
          <Text color="secondary">{t('drafts.newMessage.noMatchingSite')}</Text>
        )}
        {omittedCount > 0 && (
          <Text variant="secondary" color="caption">
            {t('drafts.newMessage.moreSites', { count: omittedCount })}
          </Text>
        )}
      </BottomSheet>
    </FieldGroup>
  );
}
