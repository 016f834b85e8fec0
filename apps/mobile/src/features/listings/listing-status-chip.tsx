import type { ListingStatus } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/status-chip';
import type { Tone } from '../../ui/tokens';

const statusTones: Record<ListingStatus, Tone> = {
  draft: 'warning',
  active: 'accent',
  let: 'neutral',
  archived: 'neutral',
};

export function ListingStatusChip({ status }: { status: ListingStatus }): ReactNode {
  const { t } = useTranslation();
  return <StatusChip label={t(`listings.status.${status}`)} tone={statusTones[status]} />;
}
