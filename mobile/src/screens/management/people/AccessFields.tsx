import { roleSchema, type Role, type Site } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListGroup } from '../../../components/common/ListGroup';
import { OptionRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { Text } from '../../../components/common/Text';
import { CheckboxGroup } from '../CheckboxGroup';
import { filterSites, MIN_SEARCHABLE_SITE_COUNT } from '../site-search';

/** The rows are inside a form's scroll view, so they are not virtualized. */
const MAX_SITE_ROW_COUNT = 50;

interface RoleFieldProps {
  role: Role;
  onChange: (role: Role) => void;
  disabled?: boolean;
}

export function RoleField({ role, onChange, disabled }: RoleFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup">
      <ListGroup title={t('people.fields.role')}>
        {roleSchema.options.map(option => (
          <OptionRow
            key={option}
            role="radio"
            title={t(`common.role.${option}`)}
            subtitle={t(`people.fields.roleDescription.${option}`)}
            isSelected={option === role}
            disabled={disabled}
            onPress={() => onChange(option)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

interface SitesFieldProps {
  sites: Site[];
  siteIds: string[];
  onChange: (siteIds: string[]) => void;
}

export function SitesField({ sites, siteIds, onChange }: SitesFieldProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isSearchable = sites.length >= MIN_SEARCHABLE_SITE_COUNT;
  const matches = filterSites(sites, search);
  const hiddenCount = matches.length - MAX_SITE_ROW_COUNT;
  return (
    <>
      <CheckboxGroup
        title={
          isSearchable
            ? t('people.fields.selectedSites', { count: siteIds.length })
            : t('people.fields.sites')
        }
        options={matches.map(site => ({ value: site.id, title: site.name }))}
        maxRowCount={MAX_SITE_ROW_COUNT}
        values={siteIds}
        onChange={onChange}
      >
        {isSearchable && (
          <SearchField label={t('sites.search')} value={search} onChangeText={setSearch} />
        )}
      </CheckboxGroup>
      {(matches.length === 0 || hiddenCount > 0) && (
        <Text variant="secondary" color="secondary" isCentered>
          {hiddenCount > 0
            ? t('people.fields.moreSites', { count: hiddenCount })
            : t('sites.noMatchesTitle')}
        </Text>
      )}
    </>
  );
}
