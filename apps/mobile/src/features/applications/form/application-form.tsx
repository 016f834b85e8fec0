import { ApplicationFields, DraftApplicationFields } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { type } from '@rental/domain/values';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecords } from '../../../data/use-records';
import { useServices } from '../../../data/use-runtime';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card, RowGroup } from '../../../ui/card';
import { ErrorBanner } from '../../../ui/error-banner';
import { DateField } from '../../../ui/form/date-field';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { UnlockPanel } from '../../documents/lock/unlock-panel';
import { useHasBeenUnlocked } from '../../documents/lock/use-has-been-unlocked';
import { ListingRow } from '../../listings/listing-row';
import { ProfileFields } from '../../profiles/profile-fields';
import { AttachmentsField } from './attachments-field';
import { SubmitFooter } from './submit-footer';

interface ApplicationFormProps {
  listing: Listing;
  initialValues: DraftApplicationFields;
}

export function ApplicationForm({ listing, initialValues }: ApplicationFormProps): ReactNode {
  const { t } = useTranslation();
  const { createId, playSuccessHaptic } = useServices();
  const hasBeenUnlocked = useHasBeenUnlocked();
  const [id] = useState(createId);
  const form = useSchemaForm(ApplicationFields, initialValues);
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  // Requests take their ids from these records, which leaves out a document that was deleted in the meantime.
  const documents = useRecords('documents', {
    where: { id: useWatch({ control, name: 'documentIds' }) },
    orderBy: 'category',
  });
  const requestIds = { id, listingId: listing.id, documentIds: documents?.map((document) => document.id) ?? [] };

  const submit = useCommand((api, fields: ApplicationFields) => api.applications.submit({ ...fields, ...requestIds }), {
    onSuccess(application) {
      playSuccessHaptic();
      allowLeaving();
      router.replace(`/applications/${application.id}`);
    },
  });
  const saveDraft = useCommand(
    (api, fields: DraftApplicationFields) => api.applications.saveDraft({ ...fields, ...requestIds }),
    {
      onSuccess() {
        allowLeaving();
        router.back();
      },
    },
  );

  function validateAndSaveDraft(): void {
    const fields = DraftApplicationFields(form.getValues());
    if (fields instanceof type.errors) {
      void form.trigger(undefined, { shouldFocus: true });
    } else {
      saveDraft.run(fields);
    }
  }

  return (
    <Screen
      title={t('applications.form.title')}
      footer={<SubmitFooter form={form} command={submit} documents={documents} isVaultLocked={!hasBeenUnlocked} />}
    >
      <RowGroup>
        <ListingRow listing={listing} />
      </RowGroup>
      {!hasBeenUnlocked && (
        <Card>
          <UnlockPanel isCompact shouldPrompt />
        </Card>
      )}
      <Banner
        tone="accent"
        icon="shield-checkmark-outline"
        message={t('applications.form.sharing', { name: listing.ownerName })}
      />
      <DateField control={control} name="moveIn" label={t('applications.moveIn')} />
      {hasBeenUnlocked && documents && (
        <Section title={t('applications.documents.title')}>
          <AttachmentsField
            documents={documents}
            onChange={(ids) => form.setValue('documentIds', ids, { shouldDirty: true })}
          />
        </Section>
      )}
      <Banner tone="neutral" icon="person-circle-outline" message={t('applications.form.prefilled')} />
      <FormProvider {...form}>
        <ProfileFields isApplication />
      </FormProvider>
      <ErrorBanner error={saveDraft.error} />
      <Button
        variant="plain"
        label={t('applications.form.saveDraft')}
        isBusy={saveDraft.isRunning}
        onPress={validateAndSaveDraft}
      />
    </Screen>
  );
}
