import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import type { ApplicantFilter } from './applicant-query';

export function NoApplicantsState({ filter }: { filter: ApplicantFilter }): ReactNode {
  const { t } = useTranslation();
  const textKey = filter === 'undecided' ? 'open' : filter;
  return <EmptyState icon="people-outline" {...t(`applications.list.empty.${textKey}`, { returnObjects: true })} />;
}
