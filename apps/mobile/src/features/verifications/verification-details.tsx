import type { Verification } from '@rental/domain/verifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';

export function VerificationDetails({ verification }: { verification: Verification }): ReactNode {
  const { legalName, licenceNumber, licenceRegion, createdAt, reviewedAt } = verification;
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  return (
    <Card>
      <DetailRow label={t('verifications.fields.legalName')} value={legalName} />
      <DetailRow label={t('verifications.fields.licenceNumber')} value={licenceNumber} />
      <DetailRow label={t('verifications.fields.licenceRegion')} value={licenceRegion} />
      <DetailRow label={t('verifications.submittedOn')} value={formatInstantDate(createdAt)} />
      {reviewedAt !== null && <DetailRow label={t('verifications.reviewedOn')} value={formatInstantDate(reviewedAt)} />}
    </Card>
  );
}
