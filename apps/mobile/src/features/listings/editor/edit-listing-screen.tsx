import type { Listing, ListingFields } from '@rental/domain/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { ErrorBanner } from '../../../ui/error-banner';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { SubmitButton } from '../../../ui/form/submit-button';
import { useFormSteps } from '../../../ui/form/use-form-steps';
import { Screen } from '../../../ui/screen';
import { ChipGroup } from '../../../ui/toggle-chip';
import { EDITING_STEPS } from './editor-steps';
import { useListingEditor } from './use-listing-editor';

function EditListingForm({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const editor = useListingEditor(listing, listing.city);
  const save = useCommand((api, fields: ListingFields) => api.listings.update({ ...fields, id: listing.id }), {
    onSuccess() {
      editor.allowLeaving();
      router.back();
    },
  });

  const { step, openStep } = useFormSteps(editor.form, EDITING_STEPS, save);
  const uploadError = editor.photoUploads.items.find(({ error }) => error)?.error;
  const stepOptions = EDITING_STEPS.map((value) => ({ value, label: t(`listings.editor.${value.name}.label`) }));

  return (
    <Screen
      title={t('listings.editor.editTitle')}
      footer={
        <>
          {step.name !== 'photos' && <ErrorBanner error={uploadError} />}
          <SubmitButton
            label={t('common.save')}
            form={editor.form}
            command={save}
            isDisabled={editor.photoUploads.hasUnfinished}
          />
        </>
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
