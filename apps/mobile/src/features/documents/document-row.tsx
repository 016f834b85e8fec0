import type { Document } from '@rental/domain/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { DocumentThumbnail } from './document-thumbnail';

export function DocumentRow({ document, onPress }: { document: Document; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const isShared = Boolean(useRecord('documentAccess', document.id));
  return (
    <ListRow
      title={document.name}
      subtitle={t('documents.summary', {
        category: t(`documents.categories.${document.category}`),
        count: document.pageCount,
        date: formatInstantDate(document.createdAt),
      })}
      leading={<DocumentThumbnail documentId={document.id} />}
      statusText={isShared ? t('documents.access.shared') : undefined}
      onPress={onPress}
    >
      {isShared && <StatusChip tone="accent" icon="eye-outline" label={t('documents.access.shared')} />}
    </ListRow>
  );
}
