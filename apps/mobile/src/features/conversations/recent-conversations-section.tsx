import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/use-records';
import { ConversationsSection, sectionQuery } from './conversations-section';

/** Leaves out issues, which have a section of their own. */
export function RecentConversationsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <ConversationsSection
      title={t('conversations.list.recent')}
      conversations={useRecords('conversations', { ...sectionQuery, where: { isIssue: false } }) ?? []}
      seeAll={{ label: t('conversations.list.seeAll'), filter: 'all' }}
    />
  );
}
