import { getErrorCode } from '@rental/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { PdfPasswordForm } from './pdf-password-form';
import type { Uploads, UploadState } from './use-uploads';

/** Offers what can make a failed upload succeed, and nothing if the file itself was refused. */
function RetryControl({ upload, onRetry }: { upload: UploadState; onRetry(upload: UploadState): void }): ReactNode {
  const { t } = useTranslation();
  switch (getErrorCode(upload.error)) {
    case 'FILE_DAMAGED':
    case 'FILE_NOT_ALLOWED':
    case 'IMAGE_TOO_LARGE':
    case 'IMPORT_EMPTY':
    case 'IMPORT_TOO_LARGE':
    case 'IMPORT_TOO_MANY_COLUMNS':
    case 'IMPORT_TOO_MANY_ROWS':
    case 'IMPORT_UNREADABLE':
    case 'PDF_TOO_LONG':
      return null;
    case 'PDF_PASSWORD_INVALID':
    case 'PDF_PASSWORD_REQUIRED':
      return <PdfPasswordForm onSubmit={(password) => onRetry({ ...upload, password })} />;
    default:
      return <Button variant="secondary" label={t('common.retry')} onPress={() => onRetry(upload)} />;
  }
}

export function UploadList({ uploads }: { uploads: Uploads }): ReactNode {
  const { t } = useTranslation();
  return uploads.items.map((upload) => {
    const { name } = upload.file;
    return (
      <Card key={upload.id} gap="sm">
        <Row justify="space-between">
          <Text numberOfLines={1}>{name}</Text>
          <IconButton
            icon="close"
            label={t('documents.upload.cancel', { name })}
            onPress={() => uploads.cancel(upload)}
          />
        </Row>
        {upload.error ? (
          <>
            <ErrorBanner error={upload.error} />
            <RetryControl upload={upload} onRetry={uploads.retry} />
          </>
        ) : (
          <ProgressBar label={t('documents.upload.progress', { name })} fraction={upload.progress} />
        )}
      </Card>
    );
  });
}
