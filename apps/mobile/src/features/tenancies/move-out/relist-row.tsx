import { canApplyListingEvent, type ListingFields } from '@rental/domain/listings';
import { isTenancyEnding, type Tenancy } from '@rental/domain/tenancies';
import { addDays, getLatestDate } from '@rental/domain/values';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord, useRecords } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { ErrorBanner } from '../../../ui/error-banner';
import { ListRow } from '../../../ui/list-row';
import { usePropertyDate } from '../use-property-date';

/** Moves the listing's available date past the tenancy, and opens the listing so that the owner can publish it. */
export function RelistRow({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { listingId, endDate } = tenancy;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = usePropertyDate(tenancy);
  const listing = useRecord('listings', listingId);
  const latestTenancy = useRecords('tenancies', {
    where: { listingId },
    orderBy: 'startDate',
    direction: 'desc',
    limit: 1,
  })?.[0];
  const update = useCommand((api, fields: ListingFields) => api.listings.update({ ...fields, id: listingId }), {
    onSuccess: () => router.navigate(`/my-listings/${listingId}`),
  });

  const isBecomingVacant = isTenancyEnding(tenancy) && latestTenancy?.id === tenancy.id;
  if (!isBecomingVacant || !endDate || !listing || !canApplyListingEvent(listing.status, 'publish')) {
    return null;
  }
  const availableFrom = getLatestDate(addDays(endDate, 1), today, listing.availableFrom);
  return (
    <>
      <ListRow
        icon="megaphone-outline"
        title={t('tenancies.relist.title')}
        subtitle={t('tenancies.relist.availableFrom', { date: formatDate(availableFrom) })}
        onPress={() => update.run({ ...listing, availableFrom })}
      />
      <ErrorBanner error={update.error} />
    </>
  );
}
