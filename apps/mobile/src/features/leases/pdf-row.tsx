import { getLeaseParty, type Lease, type LeaseParty } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { ListRow } from '../../ui/list-row';

interface PdfRowProps {
  title: string;
  record: Pick<Lease, 'renterId' | `${LeaseParty}DocumentId`>;
}

/** Opens the user's own copy of a PDF that a job files in both Vaults. */
export function PdfRow({ title, record }: PdfRowProps): ReactNode {
  const { t } = useTranslation();
  const documentId = record[`${getLeaseParty(record, useUser().id)}DocumentId`];
  return (
    <ListRow
      icon="ribbon-outline"
      title={title}
      subtitle={t(documentId ? 'leases.pdf.filed' : 'leases.pdf.pending')}
      onPress={documentId ? () => router.navigate(`/vault/${documentId}`) : undefined}
    />
  );
}

export function LeasePdfRow({ lease }: { lease: Lease }): ReactNode {
  const { t } = useTranslation();
  return lease.status === 'fully_signed' ? <PdfRow title={t('leases.pdf.title')} record={lease} /> : null;
}
