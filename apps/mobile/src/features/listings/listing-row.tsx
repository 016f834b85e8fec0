import type { Listing } from '@rental/domain/listings';
import type { ComponentProps, ReactNode } from 'react';
import { useFormat } from '../../i18n/use-format';
import { ListRow } from '../../ui/list-row';
import { ListingPhoto } from './listing-photo';

type ListingRowProps = { listing: Listing } & Partial<ComponentProps<typeof ListRow>>;

/** Names a listing wherever another record refers to it. */
export function ListingRow({ listing, ...rowProps }: ListingRowProps): ReactNode {
  const { formatMoney } = useFormat();
  return (
    <ListRow
      title={listing.title}
      subtitle={`${formatMoney(listing.rent, listing.currency)} · ${listing.addressLine}`}
      leading={<ListingPhoto photoId={listing.photoIds[0]} thumbhash={listing.coverThumbhash} size="thumbnail" />}
      {...rowProps}
    />
  );
}
