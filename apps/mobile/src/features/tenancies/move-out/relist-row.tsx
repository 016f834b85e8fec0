import { canApplyListingEvent } from '@rental/domain/listings';
import { isTenancyEnding, type Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../../data/use-records';
import { ListRow } from '../../../ui/list-row';
import { useLatestTenancy } from '../use-latest-tenancy';

/** Opens the listing of a home that becomes vacant, where the owner can publish it again. */
export function RelistRow({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { listingId } = tenancy;
  const { t } = useTranslation();
  const listing = useRecord('listings', listingId);
  const latestTenancy = useLatestTenancy(listingId);

  const isBecomingVacant = isTenancyEnding(tenancy) && tenancy.endDate !== null && latestTenancy?.id === tenancy.id;
  if (!isBecomingVacant || !listing || !canApplyListingEvent(listing.status, 'publish')) {
    return null;
  }
  return (
    <ListRow
      icon="megaphone-outline"
      title={t('tenancies.relist')}
      onPress={() => router.navigate(`/my-listings/${listingId}`)}
    />
  );
}
