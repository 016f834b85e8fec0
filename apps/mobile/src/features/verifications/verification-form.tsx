import { VerificationFields, type Verification } from '@rental/domain/verifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Card } from '../../ui/card';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { FileField } from './file-field';
import { VerificationStatusChip } from './verification-status-chip';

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
  useLeaveGuard(form.formState.isDirty);
  const submit = useCommand((api, fields: VerificationFields) => api.verifications.submit({ ...fields, id }), {
    onSuccess: playSuccessHaptic,
  });

  return (
    <Screen
      title={t('verifications.title')}
      footer={<SubmitButton label={t('verifications.submit')} form={form} command={submit} />}
    >
      {refusal ? (
        <Card gap="sm">
          <VerificationStatusChip status={refusal.status} />
          <Text variant="strong">{refusal.reason}</Text>
          <Text variant="caption" color="neutral">
            {t('verifications.resubmitHint')}
          </Text>
        </Card>
      ) : (
        <Text color="neutral">{t('verifications.introduction')}</Text>
      )}
      <Section title={t('verifications.sections.identity')}>
        <TextField
          control={control}
          name="legalName"
          label={t('verifications.fields.legalName')}
          hint={t('verifications.hints.legalName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <FileField control={control} name="idDocFileId" category="id" icon="id-card-outline" />
        <FileField control={control} name="selfieFileId" category="id" icon="happy-outline" isSelfie />
      </Section>
      <Section title={t('verifications.sections.licence')}>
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
        <FileField control={control} name="licenceFileId" category="other" icon="ribbon-outline" />
      </Section>
    </Screen>
  );
}
