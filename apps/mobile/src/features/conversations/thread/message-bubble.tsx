import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentTimeFormat } from '../../../i18n/use-recent-time-format';
import { Icon, type IconName } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing, type Tone } from '../../../ui/tokens';
import { MessageAttachment } from './message-attachment';
import type { ThreadMessage } from './use-thread-items';

const statusMarks = {
  waiting: { icon: 'time-outline', color: 'neutral' },
  refused: { icon: 'alert-circle', color: 'danger' },
  sent: { icon: 'checkmark', color: 'neutral' },
  read: { icon: 'checkmark-done', color: 'accent' },
} satisfies Record<string, { icon: IconName; color: Tone }>;

function MessageStatus({ message: { status, sentAt } }: { message: ThreadMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const timeText = useRecentTimeFormat().formatTime(sentAt);
  if (status === 'received') {
    return (
      <Text variant="caption" color="neutral" style={styles.status}>
        {timeText}
      </Text>
    );
  }
  const { icon, color } = statusMarks[status];
  const statusText = t(`conversations.status.${status}`);
  const isDelivered = status === 'sent' || status === 'read';
  return (
    <Row accessible aria-label={`${statusText}, ${timeText}`} gap="xs" style={styles.status}>
      <Text variant="caption" color={isDelivered ? 'neutral' : color}>
        {isDelivered ? timeText : statusText}
      </Text>
      <Icon name={icon} color={color} size={16} />
    </Row>
  );
}

export function MessageBubble({ message }: { message: ThreadMessage }): ReactNode {
  const styles = useStyles();
  const { text, attachmentDocumentId, status } = message;
  return (
    <Column
      gap="xs"
      style={[
        styles.bubble,
        status === 'received' ? styles.received : styles.own,
        status === 'refused' && styles.refused,
      ]}
    >
      {attachmentDocumentId ? <MessageAttachment documentId={attachmentDocumentId} /> : null}
      <Row shouldWrap gap="none" align="flex-end">
        {text ? (
          <Text selectable style={styles.text}>
            {text}
          </Text>
        ) : null}
        <MessageStatus message={message} />
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  bubble: { maxWidth: '85%', paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.lg },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs, backgroundColor: colors.accentTint },
  refused: { backgroundColor: colors.dangerTint },
  text: { maxWidth: '100%' },
  status: { marginLeft: 'auto', paddingLeft: spacing.sm },
}));
