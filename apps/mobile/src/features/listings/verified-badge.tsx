import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/status-chip';

export function VerifiedBadge(): ReactNode {
  const { t } = useTranslation();
  return <StatusChip tone="accent" icon="shield-checkmark" label={t('listings.verified')} />;
}
