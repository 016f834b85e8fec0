import type { VerificationStatus } from '@rental/domain/verifications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/status-chip';
import type { Tone } from '../../ui/tokens';

export const verificationTones: Record<VerificationStatus, Tone> = {
  pending: 'warning',
  approved: 'accent',
  rejected: 'danger',
  revoked: 'danger',
};

export function VerificationStatusChip({ status }: { status: VerificationStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip tone={verificationTones[status]} label={t(`verifications.status.${status}`)} />;
}
