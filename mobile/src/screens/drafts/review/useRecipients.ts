import {
  countMembers,
  deliveryTypeSchema,
  getSiteChannels,
  type DeliveryType,
  type DraftDetail,
  type RelatedDraft,
} from '@frostcall/contract';
import { useState } from 'react';
import type { DraftForm } from './useDraftForm';

export interface RecipientSite {
  siteName: string;
  channels: DeliveryType[];
}

export interface Recipients {
  relatedDrafts: RelatedDraft[];
  selectedDrafts: RelatedDraft[];
  /** Drafts that left the selection because they changed after the lead selected them. */
  changedDrafts: RelatedDraft[];
  setSelectedDrafts: (drafts: RelatedDraft[]) => void;
  /** The delivery types that at least one of the sites has. */
  offeredChannels: DeliveryType[];
  chosenChannels: DeliveryType[];
  toggleChannel: (type: DeliveryType) => void;
  /** The draft's own site, then the selected sites, each with the channels that it gets. */
  sites: RecipientSite[];
  unreachableSites: RecipientSite[];
  memberCount: number;
}

export function includesVersion(drafts: RelatedDraft[], { id, version }: RelatedDraft): boolean {
  return drafts.some(draft => draft.id === id && draft.version === version);
}

function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter(other => other !== item) : [...items, item];
}

/** Who an approval reaches, and by which channels. */
export function useRecipients(latestDraft: DraftDetail, { form, values }: DraftForm): Recipients {
  const { relatedDrafts, availableChannels, memberGroups } = latestDraft;
  const [selection, setSelectedDrafts] = useState<RelatedDraft[]>([]);
  // A type that only other sites have starts on, as it does in their own drafts. The form holds the rest.
  const [declinedChannels, setDeclinedChannels] = useState<DeliveryType[]>([]);

  const selectedDrafts = relatedDrafts.filter(draft => includesVersion(selection, draft));
  const drafts = [latestDraft, ...selectedDrafts];
  const offeredChannels = deliveryTypeSchema.options.filter(type =>
    drafts.some(draft => draft.availableChannels.includes(type)),
  );
  const chosenChannels = offeredChannels.filter(type =>
    availableChannels.includes(type)
      ? values.channels.includes(type)
      : !declinedChannels.includes(type),
  );
  const sites = drafts.map(draft => ({
    siteName: draft.siteName,
    channels: getSiteChannels(chosenChannels, draft.availableChannels),
  }));

  function toggleChannel(type: DeliveryType): void {
    if (availableChannels.includes(type)) {
      form.setValue('channels', toggleItem(values.channels, type));
    } else setDeclinedChannels(toggleItem(declinedChannels, type));
  }

  return {
    relatedDrafts,
    selectedDrafts,
    changedDrafts: selection.filter(draft => !includesVersion(relatedDrafts, draft)),
    setSelectedDrafts,
    offeredChannels,
    chosenChannels,
    toggleChannel,
    sites,
    unreachableSites: sites.filter(site => site.channels.length === 0),
    memberCount: countMembers(
      memberGroups,
      drafts.map(draft => draft.siteId),
    ),
  };
}
