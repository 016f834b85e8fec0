import type { ApplicationStatus } from '@rental/domain/applications';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/status-chip';
import type { Tone } from '../../ui/tokens';

const statusTones: Record<ApplicationStatus, Tone> = {
  draft: 'neutral',
  submitted: 'warning',
  shortlisted: 'accent',
  offered: 'accent',
  leased: 'accent',
  declined: 'neutral',
  withdrawn: 'neutral',
};

export function ApplicationStatusChip({ status }: { status: ApplicationStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`applications.status.${status}`)} tone={statusTones[status]} />;
}
