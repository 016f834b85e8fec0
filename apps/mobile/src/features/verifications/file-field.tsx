import type { DocumentCategory } from '@rental/domain/documents';
import type { VerificationFields, VerificationFileField } from '@rental/domain/verifications';
import { useEffect, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import type { LocalFile } from '../../device/files';
import { RowGroup } from '../../ui/card';
import type { FormControl } from '../../ui/form/use-schema-form';
import { Icon, type IconName } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { FileSourceSheet } from '../documents/file-source-sheet';
import { DOCUMENT_MIME_TYPES, IMAGE_MIME_TYPES } from '../documents/mime-types';
import { UploadList } from '../documents/upload-list';
import type { DocumentUploads } from '../documents/use-document-uploads';

interface FileFieldProps {
  control: FormControl<VerificationFields>;
  name: VerificationFileField;
  category: DocumentCategory;
  icon: IconName;
  documentUploads: DocumentUploads;
  isSelfie?: boolean;
}

/** Uploads one file to the Vault, and holds the id of its document. */
export function FileField({ control, name, category, icon, documentUploads, isSelfie }: FileFieldProps): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value: documentId, onChange } = field;
  const [isPicking, setIsPicking] = useState(false);
  const { uploads, addFiles } = documentUploads;
  const label = t(`verifications.fields.${name}`);

  // A file of the previous submission may have been deleted from the Vault since.
  const isDeleted = useRecord('documents', documentId ?? undefined) === null;
  useEffect(() => {
    if (isDeleted && !fieldState.isDirty) {
      onChange(null);
    }
  }, [isDeleted, fieldState.isDirty, onChange]);

  function uploadFiles(files: LocalFile[]): void {
    const namedFiles = files.map((file) => ({ ...file, name: label }));
    addFiles(namedFiles, category);
    // Keeps the form from submitting the old file while its replacement uploads.
    onChange(null);
  }

  if (uploads.hasUnfinished) {
    return <UploadList uploads={uploads} />;
  }
  return (
    <RowGroup>
      <ListRow
        icon={icon}
        title={label}
        subtitle={t(documentId ? 'verifications.fileAdded' : `verifications.hints.${name}`)}
        trailing={<Icon name={documentId ? 'checkmark-circle' : 'add-circle-outline'} color="accent" size={28} />}
        statusText={fieldState.error?.message}
        onPress={() => setIsPicking(true)}
      >
        {fieldState.error && (
          <Text role="alert" variant="caption" color="danger">
            {fieldState.error.message}
          </Text>
        )}
      </ListRow>
      {isPicking && (
        <FileSourceSheet
          title={label}
          maxCount={1}
          mimeTypes={isSelfie ? IMAGE_MIME_TYPES : DOCUMENT_MIME_TYPES}
          isSelfie={isSelfie}
          onPick={uploadFiles}
          onClose={() => setIsPicking(false)}
        />
      )}
    </RowGroup>
  );
}
