import type { ImportPreview } from '@rental/domain/imports';
import { formatListingAddress } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Section } from '../../../ui/section';
import type { StepActions } from '../../../ui/step-screen';
import { Text } from '../../../ui/text';
import { RentText } from '../../listings/rent-text';
import { useListingFormat } from '../../listings/use-listing-format';
import { CountsCard } from '../counts-card';
import { ProblemsSection } from '../problems-section';
import { ImportStepScreen } from './import-step-screen';

function SampleCard({ listing }: { listing: ImportPreview['samples'][number] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatRooms } = useListingFormat();
  return (
    <Card gap="none">
      <RentText rent={listing.rent} currency={listing.currency} />
      <Text variant="strong">{listing.title}</Text>
      <Text>{formatRooms(listing, listing.city.country)}</Text>
      <Text variant="caption" color="neutral">
        {formatListingAddress(listing)}
      </Text>
      <Text variant="caption" color="neutral">
        {t('imports.preview.available', { date: formatDate(listing.availableFrom) })}
      </Text>
    </Card>
  );
}

interface PreviewStepProps extends StepActions {
  preview: ImportPreview;
  hasReference: boolean;
}

export function PreviewStep({ preview, hasReference, ...actions }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { createCount, updateCount, samples, problems } = preview;
  const isEmpty = createCount + updateCount === 0;
  return (
    <ImportStepScreen
      {...actions}
      stepNumber={3}
      heading={t(isEmpty ? 'imports.preview.emptyHeading' : 'imports.preview.heading')}
      message={t(isEmpty ? 'imports.preview.emptyMessage' : 'imports.preview.message')}
      continueLabel={t('imports.preview.start')}
      isDisabled={isEmpty}
    >
      <CountsCard createdCount={createCount} updatedCount={updateCount} problems={problems} />
      <ProblemsSection problems={problems} />
      {!isEmpty && (
        <Section title={t('imports.preview.samples')}>
          {samples.map((listing, index) => (
            <SampleCard key={index} listing={listing} />
          ))}
          {!hasReference && <Banner tone="neutral" message={t('imports.preview.noReference')} />}
        </Section>
      )}
    </ImportStepScreen>
  );
}
