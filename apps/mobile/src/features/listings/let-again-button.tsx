import type { Listing } from '@rental/domain/listings';
import type { Tenancy } from '@rental/domain/tenancies';
import { addDays } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { TermsSheet } from './terms-sheet';

/** Asks for the new terms before it publishes, since the listing still has those of `tenancy`. */
export function LetAgainButton({ listing, tenancy }: { listing: Listing; tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableFrom = tenancy.endDate && addDays(tenancy.endDate, 1);

  return (
    <>
      <Button label={t('listings.manage.letAgain')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TermsSheet shouldPublish listing={listing} availableFrom={availableFrom} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
