import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/use-records';
import { filterConditions } from './conversation-filters';
import { ConversationsSection, sectionQuery } from './conversations-section';

/** Lists the open issues of one tenancy, or of all tenancies, with the urgent ones first. */
export function OpenIssuesSection({ listingId, renterId }: { listingId?: string; renterId?: string }): ReactNode {
  const { t } = useTranslation();
  const where = { listingId, renterId, ...filterConditions.issues };
  const urgentIssues = useRecords('conversations', { ...sectionQuery, where: { ...where, isUrgent: true } }) ?? [];
  const otherIssues = useRecords('conversations', { ...sectionQuery, where: { ...where, isUrgent: false } }) ?? [];
  return (
    <ConversationsSection
      title={t('conversations.issues.open')}
      conversations={[...urgentIssues, ...otherIssues]}
      seeAll={{ label: t('conversations.issues.seeAll'), filter: 'issues' }}
    />
  );
}
