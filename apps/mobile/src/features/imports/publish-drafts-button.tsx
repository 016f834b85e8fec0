import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkPublishButton } from '../listings/bulk-publish-button';

interface PublishDraftsButtonProps {
  draftCount: number;
  /** Without it, all of the user's drafts are published. */
  importId?: string;
  onPublished(): void;
}

export function PublishDraftsButton({ draftCount, importId, onPublished }: PublishDraftsButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BulkPublishButton
      label={t('imports.publish.label', { count: draftCount })}
      questionTitle={t('imports.publish.title', { count: draftCount })}
      publishListings={(api) => api.imports.publishDrafts({ importId })}
      onPublished={onPublished}
    />
  );
}
