import { getConversationPath, IssueFields, MAX_ISSUE_PHOTO_COUNT } from '@rental/domain/conversations';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SubmitButton } from '../../ui/form/submit-button';
import { SwitchField } from '../../ui/form/switch-field';
import { TextField } from '../../ui/form/text-field';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { FileSourceSheet } from '../documents/file-source-sheet';
import { IMAGE_MIME_TYPES } from '../documents/mime-types';
import { UploadList } from '../documents/upload-list';
import { useDocumentUploads } from '../documents/use-document-uploads';
import { DraftAttachment } from './draft-attachment';

export function ReportIssueScreen(): ReactNode {
  const { listingId } = useLocalSearchParams<{ listingId: string }>();
  const { t } = useTranslation();
  const { createId, playSuccessHaptic } = useServices();
  const [id] = useState(createId);
  const [isPicking, setIsPicking] = useState(false);
  const form = useSchemaForm(IssueFields, { title: '', description: '', isUrgent: false, documentIds: [] });
  const { control, formState } = form;
  const documentIds = useWatch({ control, name: 'documentIds' });
  const setDocumentIds = (ids: string[]): void => form.setValue('documentIds', ids, { shouldDirty: true });
  const { uploads, addFiles } = useDocumentUploads((photo) =>
    setDocumentIds([...form.getValues('documentIds'), photo.id]),
  );
  const remainingPhotoCount = MAX_ISSUE_PHOTO_COUNT - documentIds.length - uploads.items.length;

  const allowLeaving = useLeaveGuard(formState.isDirty || uploads.hasUnfinished);
  const report = useCommand((api, fields: IssueFields) => api.conversations.reportIssue({ ...fields, id, listingId }), {
    onSuccess() {
      playSuccessHaptic();
      allowLeaving();
      router.replace(getConversationPath(id));
    },
  });

  return (
    <Screen
      title={t('conversations.issues.report')}
      footer={
        <SubmitButton
          label={t('conversations.issues.submit')}
          form={form}
          command={report}
          isDisabled={uploads.hasUnfinished}
        />
      }
    >
      <TextField
        autoFocus
        control={control}
        name="title"
        label={t('conversations.issues.title')}
        placeholder={t('conversations.issues.titlePlaceholder')}
      />
      <TextField
        multiline
        isOptional
        control={control}
        name="description"
        label={t('conversations.issues.description')}
        placeholder={t('conversations.issues.descriptionPlaceholder')}
      />
      <Column>
        {documentIds.map((documentId) => (
          <DraftAttachment
            key={documentId}
            documentId={documentId}
            onRemove={() => setDocumentIds(documentIds.filter((otherId) => otherId !== documentId))}
          />
        ))}
        <UploadList uploads={uploads} />
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('conversations.issues.addPhotos')}
          isDisabled={remainingPhotoCount === 0}
          onPress={() => setIsPicking(true)}
        />
      </Column>
      <Card>
        <SwitchField
          control={control}
          name="isUrgent"
          label={t('conversations.issues.urgent')}
          hint={t('conversations.issues.urgentHint')}
        />
      </Card>
      {isPicking && (
        <FileSourceSheet
          title={t('conversations.issues.addPhotos')}
          mimeTypes={IMAGE_MIME_TYPES}
          maxCount={remainingPhotoCount}
          onPick={(files) => addFiles(files.slice(0, remainingPhotoCount), 'other')}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
