import type { Receipt } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useRecords } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';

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
