import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';

export function EndNotice({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { status, endDate, moveOutDate, closedDate } = tenancy;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (closedDate) {
    return <Banner tone="neutral" message={t('tenancies.end.closed')} />;
  }
  if (status === 'ended' && endDate) {
    return <Banner tone="neutral" message={t('tenancies.end.ended', { date: formatDate(endDate) })} />;
  }
  if (moveOutDate) {
    return <Banner tone="warning" message={t('tenancies.end.movingOut', { date: formatDate(moveOutDate) })} />;
  }
  return null;
}
