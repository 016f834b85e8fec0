import type { ListingSummary } from '@rental/domain/listings';
import type { ListingMark } from '@rental/domain/matches';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { ActionRow } from '../../ui/action-row';
import { ListRow } from '../../ui/list-row';
import { StatusChip } from '../../ui/status-chip';
import { ListingPhoto } from '../listings/listing-photo';
import { useListingFormat } from '../listings/use-listing-format';
import type { MarkActions } from './use-mark-actions';

export function MarkedListingRow({ mark, markActions }: { mark: ListingMark; markActions: MarkActions }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { formatRooms } = useListingFormat();
  const preview = useRecord('listingPreviews', mark.id);
  if (!preview) {
    return null;
  }

  const { title, status, summary } = preview;

  function formatSummary(listing: ListingSummary): string {
    return `${formatMoney(listing.rent, listing.currency)} · ${listing.cityName}\n${formatRooms(listing, listing.country)}`;
  }

  function getStatusText(): string | undefined {
    if (!summary) {
      return t(status === 'let' ? 'matches.marks.let' : 'matches.marks.gone');
    }
    if (summary.currency === mark.currency && summary.rent < mark.rent) {
      return t('matches.marks.rentDropped', { amount: formatMoney(mark.rent, mark.currency) });
    }
    return undefined;
  }

  const statusText = getStatusText();
  return (
    <ActionRow
      action={{
        icon: mark.kind === 'saved' ? 'close' : 'eye-outline',
        label: t(`matches.marks.${mark.kind}.remove`, { title }),
        onPress: () => markActions.setMark(preview, null),
      }}
    >
      <ListRow
        title={title}
        leading={<ListingPhoto photoId={summary?.coverPhotoId} thumbhash={summary?.coverThumbhash} size="thumbnail" />}
        trailing={null}
        statusText={statusText}
        subtitle={summary ? formatSummary(summary) : undefined}
        onPress={summary ? () => router.navigate(`/listings/${mark.id}`) : undefined}
      >
        {statusText !== undefined && <StatusChip tone={summary ? 'accent' : 'neutral'} label={statusText} />}
      </ListRow>
    </ActionRow>
  );
}
