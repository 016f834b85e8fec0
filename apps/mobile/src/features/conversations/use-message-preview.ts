import type { Message } from '@rental/domain/conversations';
import { useTranslation } from 'react-i18next';
import type { OutboxMessage } from '../../data/outbox-table';
import { useUser } from '../../data/use-user';

export function useMessagePreview(message: Message | OutboxMessage | null | undefined): string {
  const { t } = useTranslation();
  const user = useUser();
  if (!message) {
    // A space keeps the row's height while the message loads.
    return ' ';
  }
  if ('event' in message && message.event) {
    return t(`conversations.events.${message.event}`);
  }
  const text = message.text || t('conversations.attachment.title');
  return message.senderId === user.id ? t('conversations.list.ownPreview', { text }) : text;
}
