import type { Receipt } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord, useRecords } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { ErrorBanner } from '../../../ui/error-banner';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { DocumentPickerSheet } from '../../documents/document-picker-sheet';

function ReceiptRow({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const isDeleted = useRecord('documents', receipt.documentId) === null;
  const date = formatInstantDate(receipt.createdAt);
  return (
    <ListRow
      icon="receipt-outline"
      title={receipt.name}
      subtitle={t(isDeleted ? 'tenancies.receipts.deleted' : 'tenancies.receipts.sentOn', { date })}
      onPress={isDeleted ? undefined : () => router.navigate(`/vault/${receipt.documentId}`)}
    />
  );
}

export function ReceiptsSection({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation();
  const receipts = useRecords('receipts', { where: { paymentId }, orderBy: 'createdAt' }) ?? [];
  if (receipts.length === 0) {
    return null;
  }
  return (
    <Section title={t('tenancies.receipts.title')}>
      <RowGroup>
        {receipts.map((receipt) => (
          <ReceiptRow key={receipt.id} receipt={receipt} />
        ))}
      </RowGroup>
      <Text variant="caption" color="neutral">
        {t('tenancies.receipts.explanation')}
      </Text>
    </Section>
  );
}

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
