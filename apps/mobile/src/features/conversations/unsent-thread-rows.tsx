import type { ReactNode } from 'react';
import type { OutboxMessage } from '../../data/outbox-table';
import { useOutboxMessages } from '../../data/use-outbox-messages';
import { getThreadKey, useConversation } from './thread-address';
import { ThreadSummaryRow } from './thread-summary-row';
import { useMessagePreview } from './use-message-preview';

function UnsentThreadRow({ message }: { message: OutboxMessage }): ReactNode {
  const conversation = useConversation(message.thread);
  const preview = useMessagePreview(message);
  if (conversation !== null) {
    return null;
  }
  return (
    <ThreadSummaryRow
      thread={message.thread}
      path={`/listing-conversation/${message.thread.listingId}`}
      counterpartName={message.counterpartName}
      subject={message.listingTitle}
      preview={preview}
      instant={message.queuedAt}
    />
  );
}

/** Lists the threads that exist only in the outbox, because their first message has not arrived. */
export function UnsentThreadRows(): ReactNode {
  const lastMessages = new Map(useOutboxMessages().map((message) => [getThreadKey(message.thread), message]));
  return [...lastMessages].map(([threadKey, message]) => <UnsentThreadRow key={threadKey} message={message} />);
}
