import type { Lease, LeaseParty } from '@rental/domain/leases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';
import { useParty } from './use-party';

interface PdfRowProps {
  title: string;
  record: Pick<Lease, 'renterId' | `${LeaseParty}DocumentId`>;
}

/** Opens the user's own copy of a PDF that a job stores in both Vaults. */
export function PdfRow({ title, record }: PdfRowProps): ReactNode {
  const { t } = useTranslation();
  const documentId = record[`${useParty()}DocumentId`];
  return (
    <ListRow
      icon="ribbon-outline"
      title={title}
      subtitle={t(documentId ? 'leases.pdf.stored' : 'leases.pdf.pending')}
      onPress={documentId ? () => router.navigate(`/vault/${documentId}`) : undefined}
    />
  );
}

export function LeasePdfRow({ lease }: { lease: Lease }): ReactNode {
  const { t } = useTranslation();
  return lease.status === 'fully_signed' ? <PdfRow title={t('leases.pdf.title')} record={lease} /> : null;
}
