import type { Lease, LeaseParty } from '@rental/domain/leases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { SignatureImage } from './signing/signature-image';

export function SignatureCard({ lease, party }: { lease: Lease; party: LeaseParty }): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const signature = lease[`${party}Signature`];
  const signedAt = lease[`${party}SignedAt`];
  return (
    <Card>
      <Column gap="none">
        <Text variant="caption" color="neutral">
          {t(`leases.parties.${party}`)}
        </Text>
        <Text variant="strong">{signature?.name ?? lease[`${party}Name`]}</Text>
      </Column>
      {signature && <SignatureImage signature={signature} />}
      {signedAt ? (
        <StatusChip tone="accent" icon="checkmark" label={t('leases.signedAt', { time: formatInstant(signedAt) })} />
      ) : (
        <StatusChip tone="neutral" label={t('leases.notSigned')} />
      )}
    </Card>
  );
}
