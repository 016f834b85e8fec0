import type { Listing } from '@rental/domain/listings';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ReportSheet } from './report-sheet';

export function ReportListingButton({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const [step, setStep] = useState<'closed' | 'open' | 'sent'>('closed');
  if (step === 'sent') {
    return <Banner tone="accent" message={t('moderation.report.sent')} />;
  }
  return (
    <>
      <Button variant="plain" icon="flag-outline" label={t('moderation.report.open')} onPress={() => setStep('open')} />
      {step === 'open' && (
        <ReportSheet listingId={listing.id} onSend={() => setStep('sent')} onClose={() => setStep('closed')} />
      )}
    </>
  );
}
