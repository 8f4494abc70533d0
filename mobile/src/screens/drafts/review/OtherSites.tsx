import { getSiteChannels, type RelatedDraft } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ListGroup } from '../../../components/common/ListGroup';
import { Notice } from '../../../components/common/Notice';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { FieldGroup } from '../FieldGroup';
import { formatChannels, formatMemberCount } from './recipient-text';
import type { Recipients } from './useRecipients';

const COLLAPSED_ROW_COUNT = 4;

interface SiteRowProps {
  title: string;
  draft: RelatedDraft;
  recipients: Recipients;
}

function SiteRow({ title, draft, recipients }: SiteRowProps): ReactElement {
  const { t } = useTranslation();
  const { selectedDrafts, setSelectedDrafts, chosenChannels } = recipients;
  const isSelected = selectedDrafts.includes(draft);
  const details = [
    !isSelected && t('drafts.otherSites.sameAlert'),
    formatMemberCount(draft.memberCount),
    isSelected && formatChannels(getSiteChannels(chosenChannels, draft.availableChannels)),
    draft.matchReason === 'county_outside_polygon' && t('drafts.otherSites.outsideArea'),
  ];
  return (
    <SwitchRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      isOn={isSelected}
      onChange={isOn =>
        setSelectedDrafts(
          isOn ? [...selectedDrafts, draft] : selectedDrafts.filter(other => other !== draft),
        )
      }
    />
  );
}

function SiteList({ recipients }: { recipients: Recipients }): ReactElement {
  const { t } = useTranslation();
  const { relatedDrafts, selectedDrafts, setSelectedDrafts } = recipients;
  const [isExpanded, setIsExpanded] = useState(false);
  const count = relatedDrafts.length;
  const visibleDrafts = isExpanded ? relatedDrafts : relatedDrafts.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <FieldGroup label={t('drafts.otherSites.title')}>
      <ListGroup>
        <SwitchRow
          title={t('drafts.otherSites.selectAll')}
          subtitle={t('drafts.otherSites.selectAllDetail', { count })}
          isOn={selectedDrafts.length === count}
          onChange={isOn => setSelectedDrafts(isOn ? relatedDrafts : [])}
        />
        {visibleDrafts.map(draft => (
          <SiteRow key={draft.id} title={draft.siteName} draft={draft} recipients={recipients} />
        ))}
        {visibleDrafts.length < count && (
          <Button
            label={t('drafts.otherSites.showAll', { count })}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
    </FieldGroup>
  );
}

/** The lead's other sites that have a draft from the same source event. All start unselected. */
export function OtherSites({ recipients }: { recipients: Recipients }): ReactElement {
  const { t } = useTranslation();
  const { relatedDrafts, changedDrafts } = recipients;
  const onlyDraft = relatedDrafts.length === 1 ? relatedDrafts[0] : undefined;
  return (
    <>
      <ChangedSitesNotice drafts={changedDrafts} />
      {relatedDrafts.length > 1 && <SiteList recipients={recipients} />}
      {onlyDraft && (
        <ListGroup>
          <SiteRow
            title={t('drafts.otherSites.single', { siteName: onlyDraft.siteName })}
            draft={onlyDraft}
            recipients={recipients}
          />
        </ListGroup>
      )}
    </>
  );
}

export function ChangedSitesNotice({ drafts }: { drafts: RelatedDraft[] }): ReactElement | null {
  const { t } = useTranslation();
  const [firstDraft] = drafts;
  if (!firstDraft) return null;
  return (
    <Notice
      tone="warning"
      icon="update"
      message={t('drafts.otherSites.changed', {
        count: drafts.length,
        siteName: firstDraft.siteName,
      })}
    />
  );
}
