import type { ThreadAddress } from '@rental/domain/conversations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentTimeFormat } from '../../i18n/use-recent-time-format';
import { Avatar } from '../../ui/avatar';
import { CountBadge } from '../../ui/count-badge';
import { Column, Row } from '../../ui/layout';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useUnsentMessages } from './thread-address';

interface ThreadSummaryRowProps {
  thread: ThreadAddress;
  path: string;
  counterpartName: string;
  subject: string;
  preview: string;
  instant: string;
  unreadCount?: number;
  /** Shown below the preview, such as a status chip. */
  children?: ReactNode;
  /** What a screen reader says for `children`. */
  statusText?: string | null;
}

export function ThreadSummaryRow(props: ThreadSummaryRowProps): ReactNode {
  const { thread, path, counterpartName, subject, preview, unreadCount = 0 } = props;
  const { t } = useTranslation();
  const timeText = useRecentTimeFormat().formatTimeOrDay(props.instant);
  const unsentMessages = useUnsentMessages(thread);
  const isRefused = unsentMessages.some((message) => message.errorCode);
  const unsentText = unsentMessages.length > 0 && t(`conversations.status.${isRefused ? 'refused' : 'waiting'}`);
  const isUnread = unreadCount > 0;
  const unreadText = isUnread && t('conversations.list.unreadCount', { count: unreadCount });

  return (
    <Touchable
      label={`${counterpartName}, ${subject}`}
      aria-valuetext={[unreadText, props.statusText, unsentText, preview, timeText].filter(Boolean).join(', ')}
      onPress={() => router.navigate(path)}
    >
      <Row align="flex-start" style={{ paddingVertical: spacing.md }}>
        <Avatar name={counterpartName} />
        <Column gap="xs" flex={1}>
          <Column gap="none">
            <Row gap="sm" justify="space-between">
              <Text variant="strong" numberOfLines={1} style={{ flex: 1 }}>
                {counterpartName}
              </Text>
              <Text variant="caption" color={isUnread ? 'accent' : 'neutral'}>
                {timeText}
              </Text>
            </Row>
            <Text variant="caption" numberOfLines={1}>
              {subject}
            </Text>
            <Row gap="sm" justify="space-between">
              <Text variant={isUnread ? 'label' : 'caption'} color={isUnread ? 'text' : 'neutral'} numberOfLines={1}>
                {preview}
              </Text>
              <CountBadge count={unreadCount} />
            </Row>
          </Column>
          {props.children}
          {unsentText ? <StatusChip tone={isRefused ? 'danger' : 'neutral'} label={unsentText} /> : null}
        </Column>
      </Row>
    </Touchable>
  );
}
