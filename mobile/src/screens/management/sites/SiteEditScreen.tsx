import type { Site, SiteInput } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toRequestError } from '../../../api/request-error';
import { useArchiveSiteMutation, useSaveSiteMutation } from '../../../api/sites';
import { DiscardChangesGuard } from '../../../components/common/DiscardChangesGuard';
import { ListGroup } from '../../../components/common/ListGroup';
import { StackScreen } from '../../../components/common/StackScreen';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { FormTextField } from '../../../components/common/TextField';
import { showToast } from '../../../components/common/Toast';
import { SitePreviewMap } from '../../../components/maps/SitePreviewMap';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { getErrorMessage } from '../../../i18n/error-message';
import type { ScreenProps } from '../../../navigation/types';
import { ConfirmedAction } from '../ConfirmedAction';
import { SubmitAction } from '../SubmitAction';
import { CoordinateFields } from './CoordinateFields';
import { siteFormSchema, toSiteFormValues, toValidCoordinate } from './site-form';
import { SiteGate } from './SiteGate';

function isNameError(error: unknown): boolean {
  return toRequestError(error).code === 'duplicate_site_name';
}

interface DeleteSiteActionProps {
  site: Site;
  onDeleted?: (site: Site) => void;
  onSuccess: () => void;
}

function DeleteSiteAction({ site, onDeleted, onSuccess }: DeleteSiteActionProps): ReactElement {
  const { t } = useTranslation();
  const [archiveSite] = useArchiveSiteMutation();
  return (
    <ConfirmedAction
      isDestructive
      icon="trash-can-outline"
      label={t('sites.delete.action')}
      title={t('sites.delete.title', { name: site.name })}
      message={t('sites.delete.message')}
      successMessage={t('sites.delete.done', { name: site.name })}
      sendRequest={async () => {
        await archiveSite(site.id).unwrap();
        onDeleted?.(site);
      }}
      onSuccess={onSuccess}
    />
  );
}

function SiteForm({
  site,
  onDeleted,
}: {
  site?: Site;
  onDeleted?: (site: Site) => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(siteFormSchema, { defaultValues: toSiteFormValues(site) });
  const [saveSite, saveState] = useSaveSiteMutation();
  const [isFinished, setIsFinished] = useState(false);
  const values = form.watch();
  const lat = useDebouncedValue(toValidCoordinate(values.lat, 'lat'));
  const lon = useDebouncedValue(toValidCoordinate(values.lon, 'lon'));
  const foundCodes = lat === site?.lat && lon === site?.lon ? site?.lookupZoneCodes : undefined;

  async function submitSite(body: SiteInput): Promise<void> {
    const { error } = await saveSite({ id: site?.id, body });
    if (!error) {
      showToast(
        'success',
        site ? t('sites.edit.saved') : t('sites.edit.added', { name: body.name }),
      );
      setIsFinished(true);
    } else if (isNameError(error)) {
      form.setError('name', { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  }

  return (
    <StackScreen
      footer={
        <SubmitAction
          label={t('sites.edit.save')}
          error={isNameError(saveState.error) ? undefined : saveState.error}
          isLoading={saveState.isLoading}
          onPress={() => void form.handleSubmit(submitSite)()}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('sites.edit.name')}
        placeholder={t('sites.edit.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('lat')}
      />
      <CoordinateFields form={form} />
      {lat !== undefined && lon !== undefined && (
        <SitePreviewMap lat={lat} lon={lon} name={values.name} isHub={values.isHub} />
      )}
      <FormTextField
        control={form.control}
        name="zoneCodes"
        label={t('sites.edit.zoneCodes')}
        hint={
          foundCodes?.length
            ? t('sites.edit.foundZoneCodesHint', { codes: foundCodes.join(', ') })
            : t('sites.edit.zoneCodesHint')
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <ListGroup>
        <SwitchRow
          icon="warehouse"
          title={t('sites.edit.isHub')}
          subtitle={t('sites.edit.isHubHint')}
          isOn={values.isHub}
          onChange={isHub => form.setValue('isHub', isHub, { shouldDirty: true })}
        />
      </ListGroup>
      {site && (
        <DeleteSiteAction site={site} onDeleted={onDeleted} onSuccess={() => setIsFinished(true)} />
      )}
      <DiscardChangesGuard hasChanges={form.formState.isDirty} shouldClose={isFinished} />
    </StackScreen>
  );
}

export function SiteEditScreen({ route }: ScreenProps<'SiteEdit'>): ReactElement {
  const siteId = route.params?.siteId;
  // A site deleted here keeps its form until the confirmation is hidden and the screen closes.
  const [deletedSite, setDeletedSite] = useState<Site>();
  if (!siteId) return <SiteForm />;
  return (
    <SiteGate siteId={siteId} fallbackSite={deletedSite}>
      {site => <SiteForm site={site} onDeleted={setDeletedSite} />}
    </SiteGate>
  );
}
