import type { Listing, ListingFields } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormSteps } from '../../../ui/form/use-form-steps';
import { Screen } from '../../../ui/screen';
import { ChipGroup } from '../../../ui/toggle-chip';
import { EDITOR_STEPS } from './editor-steps';
import { useListingEditor } from './use-listing-editor';

function EditListingForm({ listing }: { listing: Listing }): ReactNode {
  const { step: stepName } = useLocalSearchParams<{ step?: string }>();
  const { t } = useTranslation();
  const editor = useListingEditor(listing, listing.city);
  const save = useCommand((api, fields: ListingFields) => api.listings.update({ ...fields, id: listing.id }), {
    onSuccess() {
      editor.allowLeaving();
      router.back();
    },
  });
  const initialStep = EDITOR_STEPS.find(({ name }) => name === stepName);
  const { step, openStep } = useFormSteps(editor.form, EDITOR_STEPS, save, initialStep);
  const stepOptions = EDITOR_STEPS.map((value) => ({ value, label: t(`listings.editor.${value.name}.label`) }));

  return (
    <Screen
      title={t('listings.editor.editTitle')}
      footer={
        <SubmitButton label={t('common.save')} form={editor.form} command={save} isDisabled={editor.isUploading} />
      }
    >
      <ChipGroup label={t('listings.editor.part')} options={stepOptions} value={step} onChange={openStep} />
      <step.Fields {...editor} />
    </Screen>
  );
}

export function EditListingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listing = useRecord('listings', id);
  return listing ? <EditListingForm listing={listing} /> : <FallbackScreen isMissing={listing === null} />;
}
