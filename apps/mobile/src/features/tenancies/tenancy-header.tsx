import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../data/use-records';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { ListingPhoto } from '../listings/listing-photo';
import { useListingPath } from '../listings/use-listing-path';

export function TenancyHeader({ tenancy: { listingId, address } }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const listing = useRecord('listings', listingId);
  const listingPath = useListingPath(listingId);

  return (
    <Touchable label={address} accessibilityHint={t('tenancies.listing')} onPress={() => router.navigate(listingPath)}>
      <Row>
        <ListingPhoto photoId={listing?.photoIds[0]} thumbhash={listing?.coverThumbhash} size="thumbnail" />
        <Text variant="strong" numberOfLines={4} style={{ flex: 1 }}>
          {address}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}
