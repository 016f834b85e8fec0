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
import type { Uploads } from './use-uploads';

function isPasswordNeeded(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'PDF_PASSWORD_REQUIRED' || code === 'PDF_PASSWORD_INVALID';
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
            {isPasswordNeeded(upload.error) ? (
              <PdfPasswordForm onSubmit={(password) => uploads.retry({ ...upload, password })} />
            ) : (
              <Button variant="secondary" label={t('common.retry')} onPress={() => uploads.retry(upload)} />
            )}
          </>
        ) : (
          <ProgressBar label={t('documents.upload.progress', { name })} fraction={upload.progress} />
        )}
      </Card>
    );
  });
}
