import { canApplyListingEvent, type Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/use-confirm';

export function ListingActions({ listing: { id, status } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const archive = useCommand((api) => api.listings.archive({ id }));
  const deleteDraft = useCommand((api) => api.listings.deleteDraft({ id }), { onSuccess: () => router.back() });
  const archiveQuestion = t('listings.manage.archive', { returnObjects: true });
  const deleteQuestion = t('listings.manage.deleteDraft', { returnObjects: true });

  return (
    <>
      <RowGroup>
        <ListRow
          icon="eye-outline"
          title={t('listings.manage.preview')}
          onPress={() => router.navigate(`/listings/${id}`)}
        />
        <ListRow
          icon="copy-outline"
          title={t('listings.manage.duplicate')}
          onPress={() => router.navigate({ pathname: '/my-listings/new', params: { sourceId: id } })}
        />
        {canApplyListingEvent(status, 'archive') && (
          <ListRow
            isDestructive
            icon="archive-outline"
            title={archiveQuestion.confirmLabel}
            trailing={null}
            onPress={() => confirmAction(archiveQuestion, archive.run)}
          />
        )}
        {status === 'draft' && (
          <ListRow
            isDestructive
            icon="trash-outline"
            title={deleteQuestion.confirmLabel}
            trailing={null}
            onPress={() => confirmAction(deleteQuestion, deleteDraft.run)}
          />
        )}
      </RowGroup>
      <ErrorBanner error={archive.error ?? deleteDraft.error} />
    </>
  );
}
