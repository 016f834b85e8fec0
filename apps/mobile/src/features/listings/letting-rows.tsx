import type { Listing } from '@rental/domain/listings';
import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { TermsSheet } from './terms-sheet';

/** `tenancy` is the listing's latest one. */
export function LettingRows({ listing, tenancy }: { listing: Listing; tenancy: Tenancy | null }): ReactNode {
  const { id, status, availableFrom } = listing;
  const { t } = useTranslation();
  const [isEditingTerms, setIsEditingTerms] = useState(false);

  return (
    <RowGroup>
      {tenancy?.status === 'active' && (
        <ListRow
          icon="key-outline"
          title={t('listings.manage.tenant', { name: tenancy.renterName })}
          onPress={() => router.navigate(`/tenancies/${tenancy.id}`)}
        />
      )}
      <ListRow icon="pricetag-outline" title={t('listings.manage.terms')} onPress={() => setIsEditingTerms(true)} />
      {status === 'active' && (
        <>
          <ListRow
            icon="calendar-outline"
            title={t('viewings.title')}
            onPress={() => router.navigate(`/my-listings/${id}/viewings`)}
          />
          <ListRow
            icon="people-outline"
            title={t('invitations.renters.title')}
            onPress={() => router.navigate(`/my-listings/${id}/renters`)}
          />
        </>
      )}
      {isEditingTerms && (
        <TermsSheet listing={listing} availableFrom={availableFrom} onClose={() => setIsEditingTerms(false)} />
      )}
    </RowGroup>
  );
}
