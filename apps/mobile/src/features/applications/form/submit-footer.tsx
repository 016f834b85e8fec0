import {
  findMissingDocumentCategories,
  findMissingRequiredFields,
  type ApplicationFields,
} from '@rental/domain/applications';
import type { Document } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Command } from '../../../data/use-command';
import { useIsOnline } from '../../../data/use-runtime';
import { SubmitButton } from '../../../ui/form/submit-button';
import type { Form } from '../../../ui/form/use-schema-form';
import { OfflineNotice } from '../../../ui/offline-notice';
import { Text } from '../../../ui/text';

interface SubmitFooterProps {
  form: Form<ApplicationFields>;
  command: Command<ApplicationFields>;
  documents: Document[] | undefined;
  isVaultLocked: boolean;
}

/** Keeps Submit disabled until everything required is there, and says what is not. */
export function SubmitFooter({ form, command, documents, isVaultLocked }: SubmitFooterProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const values = useWatch({ control: form.control });
  const missingLabels = [
    ...findMissingRequiredFields(values).map((field) => t(`profiles.fields.${field}`)),
    ...(documents ? findMissingDocumentCategories(documents) : []).map((category) =>
      t(`applications.documents.${category}`),
    ),
  ];
  const isIncomplete = isVaultLocked || missingLabels.length > 0;
  return (
    <>
      {!command.error && <OfflineNotice />}
      {isIncomplete && (
        <Text variant="caption" color="neutral">
          {isVaultLocked
            ? t('applications.form.unlockFirst')
            : t('applications.form.missing', { list: missingLabels.join(', ') })}
        </Text>
      )}
      <SubmitButton
        label={t('applications.form.submit')}
        form={form}
        command={command}
        isDisabled={isIncomplete || !documents || !isOnline}
      />
    </>
  );
}
