import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';

export function NoApplicantsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people-outline"
      title={t('applications.list.emptyTitle')}
      message={t('applications.list.emptyMessage')}
    />
  );
}
