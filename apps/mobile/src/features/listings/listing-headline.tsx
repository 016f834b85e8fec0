import { formatListingAddress, type Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RentText } from './rent-text';
import { useListingFormat } from './use-listing-format';

export function ListingHeadline({ listing, badge }: { listing: Listing; badge?: ReactNode }): ReactNode {
  const { formatRooms } = useListingFormat();
  return (
    <Column gap="xs">
      <Row justify="space-between" gap="xs" shouldWrap>
        <RentText rent={listing.rent} currency={listing.currency} />
        {badge}
      </Row>
      <Text role="heading" variant="heading">
        {listing.title}
      </Text>
      <Text>{formatRooms(listing, listing.city.country)}</Text>
      <Text color="neutral">{formatListingAddress(listing)}</Text>
    </Column>
  );
}
