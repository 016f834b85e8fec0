import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';

export function AttachReceiptButton({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const attachment = useCommand((api, documentId: string) => api.tenancies.attachReceipt({ paymentId, documentId }));
  const label = t('tenancies.receipts.attach');
  return (
    <>
      <ErrorBanner error={attachment.error} />
      <Button icon="attach" label={label} isBusy={attachment.isRunning} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <DocumentPickerSheet
          title={label}
          onPick={({ id }) => attachment.run(id)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
