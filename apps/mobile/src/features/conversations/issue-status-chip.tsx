import type { Conversation } from '@rental/domain/conversations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../ui/status-chip';

const appearances = {
  open: { tone: 'warning', icon: 'construct-outline' },
  urgent: { tone: 'danger', icon: 'alert-circle-outline' },
  resolved: { tone: 'neutral', icon: 'checkmark' },
} as const;

export function getIssueState({ issueStatus, isUrgent }: Conversation): keyof typeof appearances | null {
  return issueStatus === 'open' && isUrgent ? 'urgent' : issueStatus;
}

/** Shows nothing for a general thread. */
export function IssueStatusChip({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  const state = getIssueState(conversation);
  return state && <StatusChip {...appearances[state]} label={t(`conversations.issues.status.${state}`)} />;
}
