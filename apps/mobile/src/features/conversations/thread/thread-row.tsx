import type { ThreadEvent } from '@rental/domain/conversations';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecentTimeFormat } from '../../../i18n/use-recent-time-format';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { MessageBubble } from './message-bubble';
import { RefusalActions } from './refusal-actions';
import type { ThreadItem } from './use-thread-items';

function EventLabel({ event, path }: { event: ThreadEvent; path?: string | null }): ReactNode {
  const { t } = useTranslation();
  const label = t(`conversations.events.${event}`);
  const content = (
    <Row gap="xs" style={useStyles().event}>
      <Text variant="label" color="neutral" align="center">
        {label}
      </Text>
      {path ? <Icon name="chevron-forward" size={14} /> : null}
    </Row>
  );
  if (!path) {
    return content;
  }
  return (
    <Touchable label={label} onPress={() => router.navigate(path)}>
      {content}
    </Touchable>
  );
}

export const ThreadRow = memo(function ThreadRow({ isFirstOfDay, ...message }: ThreadItem): ReactNode {
  const styles = useStyles();
  const { formatDay } = useRecentTimeFormat();
  return (
    <Column gap="xs" style={styles.row}>
      {isFirstOfDay && (
        <Text role="heading" variant="label" color="neutral" align="center" style={styles.day}>
          {formatDay(message.sentAt)}
        </Text>
      )}
      {message.event ? (
        <EventLabel event={message.event} path={message.eventPath} />
      ) : (
        <MessageBubble message={message} />
      )}
      {message.errorCode && <RefusalActions messageId={message.id} errorCode={message.errorCode} />}
    </Column>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { paddingVertical: spacing.sm },
  event: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.neutralTint,
  },
}));
