import { VerificationFields, type Verification, type VerificationFileField } from '@rental/domain/verifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { TextField } from '../../ui/form/text-field';
import { useFormSteps, type FormStep } from '../../ui/form/use-form-steps';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useSchemaForm, type Form, type FormControl } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { StepScreen } from '../../ui/step-screen';
import { Text } from '../../ui/text';
import { useDocumentUploads, type DocumentUploads } from '../documents/use-document-uploads';
import { FileField } from './file-field';
import { VerificationStatusChip } from './verification-status-chip';

type VerificationStep = FormStep<VerificationFields, 'identity' | 'licence'>;

const STEPS: [VerificationStep, VerificationStep] = [
  { name: 'identity', fieldNames: ['legalName', 'idDocFileId', 'selfieFileId'] },
  { name: 'licence', fieldNames: ['licenceNumber', 'licenceRegion', 'licenceFileId'] },
];

interface StepFieldsProps {
  control: FormControl<VerificationFields>;
  uploadsByField: Record<VerificationFileField, DocumentUploads>;
}

function useFileUploads(form: Form<VerificationFields>, name: VerificationFileField): DocumentUploads {
  return useDocumentUploads(({ id }) => form.setValue(name, id, { shouldDirty: true, shouldValidate: true }));
}

function IdentityFields({ control, uploadsByField }: StepFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <FileField
        control={control}
        name="idDocFileId"
        documentUploads={uploadsByField.idDocFileId}
        category="id"
        icon="id-card-outline"
      />
      <FileField
        control={control}
        name="selfieFileId"
        documentUploads={uploadsByField.selfieFileId}
        category="id"
        icon="happy-outline"
        isSelfie
      />
      <TextField
        control={control}
        name="legalName"
        label={t('verifications.fields.legalName')}
        hint={t('verifications.hints.legalName')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Column>
  );
}

function LicenceFields({ control, uploadsByField }: StepFieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <FileField
        control={control}
        name="licenceFileId"
        documentUploads={uploadsByField.licenceFileId}
        category="other"
        icon="ribbon-outline"
      />
      <TextField
        control={control}
        name="licenceNumber"
        label={t('verifications.fields.licenceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="licenceRegion"
        label={t('verifications.fields.licenceRegion')}
        hint={t('verifications.hints.licenceRegion')}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </Column>
  );
}

interface VerificationFormProps {
  displayName: string;
  /** The rejected or revoked verification, whose values start the form. */
  refusal: Verification | null;
}

export function VerificationForm({ displayName, refusal }: VerificationFormProps): ReactNode {
  const { t } = useTranslation();
  const { createId, playSuccessHaptic } = useServices();
  const [id] = useState(createId);
  const form = useSchemaForm(VerificationFields, {
    legalName: refusal?.legalName ?? displayName,
    idDocFileId: refusal?.idDocFileId ?? null,
    selfieFileId: refusal?.selfieFileId ?? null,
    licenceNumber: refusal?.licenceNumber ?? '',
    licenceRegion: refusal?.licenceRegion ?? '',
    licenceFileId: refusal?.licenceFileId ?? null,
  });
  const { control } = form;
  // The uploads are held here, so that they outlast moving between steps.
  const uploadsByField = {
    idDocFileId: useFileUploads(form, 'idDocFileId'),
    selfieFileId: useFileUploads(form, 'selfieFileId'),
    licenceFileId: useFileUploads(form, 'licenceFileId'),
  };
  const isUploading = Object.values(uploadsByField).some(({ uploads }) => uploads.isRunning);
  useLeaveGuard(form.formState.isDirty || isUploading);
  const submit = useCommand((api, fields: VerificationFields) => api.verifications.submit({ ...fields, id }), {
    onSuccess: playSuccessHaptic,
  });

  const { step, isLastStep, screenProps } = useFormSteps(form, STEPS, submit);
  const StepFields = step.name === 'identity' ? IdentityFields : LicenceFields;

  return (
    <StepScreen
      {...screenProps}
      title={t('verifications.title')}
      heading={t(`verifications.steps.${step.name}.heading`)}
      message={t(refusal ? 'verifications.resubmitHint' : `verifications.steps.${step.name}.message`)}
      isDisabled={isUploading}
      continueLabel={isLastStep ? t('verifications.submit') : undefined}
    >
      {refusal && (
        <Card gap="sm">
          <VerificationStatusChip status={refusal.status} />
          <Text>{refusal.reason}</Text>
        </Card>
      )}
      <StepFields control={control} uploadsByField={uploadsByField} />
      <Banner tone="neutral" icon="lock-closed-outline" message={t('verifications.privacyHint')} />
    </StepScreen>
  );
}
