import type { Person, PersonChange, Site } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetPersonQuery, useUpdatePersonMutation } from '../../../api/people';
import { useListSitesQuery } from '../../../api/sites';
import { Avatar } from '../../../components/common/Avatar';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { Notice } from '../../../components/common/Notice';
import {
  QueryPlaceholder,
  StaleDataNotice,
  type QueryState,
} from '../../../components/common/QueryStates';
import { StackScreen } from '../../../components/common/StackScreen';
import { Text } from '../../../components/common/Text';
import { showToast } from '../../../components/common/Toast';
import { useIsLargeText } from '../../../components/common/useIsLargeText';
import type { ScreenProps } from '../../../navigation/types';
import { useAppSelector } from '../../../store/hooks';
import { selectAccount } from '../../../store/session-slice';
import { spacing } from '../../../theme/tokens';
import { listStyles } from '../list-styles';
import { SubmitAction } from '../SubmitAction';
import { RoleField, SitesField } from './AccessFields';
import { InviteCard } from './InviteCard';
import { getPersonName } from './person-display';
import { PersonBadges } from './PersonBadges';
import { StatusAction } from './StatusAction';

function PersonSummary({ person }: { person: Person }): ReactElement {
  const isLargeText = useIsLargeText();
  const name = getPersonName(person);
  return (
    <View style={styles.summary}>
      {person.displayName !== null && !isLargeText && <Avatar name={name} size={56} />}
      <View style={listStyles.rowText}>
        <Text role="heading" variant="cardTitle">
          {name}
        </Text>
        {person.displayName !== null && (
          <Text variant="secondary" color="secondary" selectable>
            {person.email}
          </Text>
        )}
        <PersonBadges person={person} />
      </View>
    </View>
  );
}

interface PersonFormProps {
  person: Person;
  sites: Site[];
  query: QueryState;
}

function PersonForm({ person, sites, query }: PersonFormProps): ReactElement {
  const { t } = useTranslation();
  const isSelf = useAppSelector(selectAccount)?.user.id === person.userId;
  const [updatePerson, updateState] = useUpdatePersonMutation();
  // Only edited fields are held and sent, so a save keeps another lead's change to the other one.
  const [change, setChange] = useState<PersonChange>({});
  const [isFinished, setIsFinished] = useState(false);
  const { role = person.role, siteIds = person.siteIds } = change;

  const heldSiteIds = new Set(sites.map(site => site.id));
  const otherSiteCount = person.siteIds.filter(id => !heldSiteIds.has(id)).length;
  const hasRemovedSite = person.siteIds.some(id => !siteIds.includes(id));
  const hasChanges =
    role !== person.role || hasRemovedSite || siteIds.length !== person.siteIds.length;

  function getWarning(): string | null {
    if (isSelf && role !== 'lead') return t('people.edit.ownDemotionWarning');
    if (isSelf && hasRemovedSite) return t('people.edit.ownSiteWarning');
    return hasChanges && siteIds.length === 0 ? t('people.edit.noSiteWarning') : null;
  }
  const warning = getWarning();

  async function saveChange(): Promise<void> {
    const { error } = await updatePerson({ id: person.id, body: change });
    if (error) return;
    showToast('success', t('people.edit.saved'));
    setIsFinished(true);
  }

  return (
    <StackScreen
      footer={
        <>
          {warning && !updateState.error ? <Notice tone="warning" message={warning} /> : null}
          <SubmitAction
            label={t('people.edit.save')}
            error={updateState.error}
            isLoading={updateState.isLoading}
            disabled={!hasChanges}
            onPress={() => void saveChange()}
          />
        </>
      }
    >
      <StaleDataNotice query={query} />
      <PersonSummary person={person} />
      <InviteCard person={person} />
      {otherSiteCount > 0 && (
        <Notice message={t('people.edit.otherSites', { count: otherSiteCount })} />
      )}
      <RoleField
        role={role}
        disabled={otherSiteCount > 0}
        onChange={nextRole => setChange({ ...change, role: nextRole })}
      />
      {sites.length > 0 && (
        <SitesField
          sites={sites}
          siteIds={siteIds}
          onChange={nextSiteIds => setChange({ ...change, siteIds: nextSiteIds })}
        />
      )}
      {!isSelf && (
        <StatusAction
          person={person}
          disabled={otherSiteCount > 0}
          onAccessRemoved={() => setIsFinished(true)}
        />
      )}
      <DiscardChangesGuard hasChanges={hasChanges} shouldClose={isFinished} />
    </StackScreen>
  );
}

export function PersonEditScreen({ route }: ScreenProps<'PersonEdit'>): ReactElement {
  const personQuery = useGetPersonQuery(route.params.personId);
  const sitesQuery = useListSitesQuery();
  if (personQuery.data && sitesQuery.data) {
    return <PersonForm person={personQuery.data} sites={sitesQuery.data} query={personQuery} />;
  }
  return (
    <StackScreen>
      <QueryPlaceholder query={personQuery.data ? sitesQuery : personQuery} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
