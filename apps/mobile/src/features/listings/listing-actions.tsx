import { canApplyListingEvent, type Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { RowGroup } from '../../ui/card';
import { DestructiveRow } from '../../ui/destructive-action';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';

export function ListingActions({ listing: { id, status, wasAutoArchived } }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const archive = useCommand((api) => api.listings.archive({ id }));
  const deleteDraft = useCommand((api) => api.listings.deleteDraft({ id }), { onSuccess: () => router.back() });
  const archiveQuestion = t('listings.manage.archive', { returnObjects: true });
  const keepQuestion = t('listings.restore.keepArchived', { returnObjects: true });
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
          <DestructiveRow icon="archive-outline" question={archiveQuestion} command={archive} />
        )}
        {wasAutoArchived && <DestructiveRow icon="archive-outline" question={keepQuestion} command={archive} />}
        {status === 'draft' && <DestructiveRow icon="trash-outline" question={deleteQuestion} command={deleteDraft} />}
      </RowGroup>
      <ErrorBanner error={archive.error ?? deleteDraft.error} />
    </>
  );
}
