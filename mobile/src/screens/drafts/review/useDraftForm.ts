import {
  draftContentSchema,
  type DeliveryType,
  type Draft,
  type DraftContent,
  type DraftDetail,
  type DraftText,
} from '@frostcall/contract';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { isSameText } from '../is-same-text';

/** What a newer version changed: its `text`, or only `details` such as status, channels or times. */
export type VersionChange = 'text' | 'details';

export interface DraftForm {
  form: UseFormReturn<DraftContent, unknown, DraftContent>;
  values: DraftContent;
  /** The version that the form is based on, and the only one that a save or an approval names. */
  draft: DraftDetail;
  /** True when the server has a newer version than `draft`. */
  isOutdated: boolean;
  hasTextChanges: boolean;
  hasChanges: boolean;
  /** Set once a newer version has replaced the one that the lead opened. */
  versionChange: VersionChange | null;
  /** Typed text that a newer version replaced in the form. */
  replacedTexts: DraftText[];
  showVersion: (newDraft: DraftDetail) => void;
  restoreText: (text: DraftText) => void;
  /** Moves to the version that the lead's own request produced. */
  acceptOwnChange: (result: Draft) => void;
}

function isSameChannels(first: DeliveryType[], second: DeliveryType[]): boolean {
  return first.length === second.length && first.every(type => second.includes(type));
}

/** Pins the form to one version of a draft. A refetch alone never changes that version. */
export function useDraftForm(latestDraft: DraftDetail): DraftForm {
  const [pinnedDraft, setPinnedDraft] = useState(latestDraft);
  const [versionChange, setVersionChange] = useState<VersionChange | null>(null);
  const [replacedTexts, setReplacedTexts] = useState<DraftText[]>([]);
  // Details such as the head count can change within a version.
  if (latestDraft !== pinnedDraft && latestDraft.version === pinnedDraft.version) {
    setPinnedDraft(latestDraft);
  }

  const { title, body, channels } = pinnedDraft;
  const form = useSchemaForm(draftContentSchema, { defaultValues: { title, body, channels } });
  const values = form.watch();
  const hasTextChanges = !isSameText(values, pinnedDraft);

  function replaceText(text: DraftText): void {
    const typedText = form.getValues();
    const isTypedTextLost = !isSameText(typedText, pinnedDraft) && !isSameText(typedText, text);
    setReplacedTexts(texts => [
      ...(isTypedTextLost ? [{ title: typedText.title, body: typedText.body }] : []),
      ...texts.filter(replacedText => !isSameText(replacedText, text)),
    ]);
    form.setValue('title', text.title);
    form.setValue('body', text.body);
    form.clearErrors();
  }

  function showVersion(newDraft: DraftDetail): void {
    const isTextChanged = !isSameText(newDraft, pinnedDraft);
    if (isTextChanged) replaceText(newDraft);
    if (!isSameChannels(newDraft.channels, channels)) form.setValue('channels', newDraft.channels);
    setVersionChange(change => (isTextChanged ? 'text' : (change ?? 'details')));
    setPinnedDraft(newDraft);
  }

  function restoreText(text: DraftText): void {
    replaceText(text);
    setVersionChange(null);
  }

  function acceptOwnChange(result: Draft): void {
    setVersionChange(null);
    // A larger step means that someone else's change came first, which the lead has not seen.
    setPinnedDraft(draft =>
      result.version === draft.version + 1 ? { ...draft, ...result } : draft,
    );
  }

  return {
    form,
    values,
    draft: pinnedDraft,
    isOutdated: latestDraft.version > pinnedDraft.version,
    hasTextChanges,
    hasChanges: hasTextChanges || !isSameChannels(values.channels, channels),
    versionChange,
    replacedTexts,
    showVersion,
    restoreText,
    acceptOwnChange,
  };
}
