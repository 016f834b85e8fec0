import type { Conversation } from '@rental/domain/conversations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import type { ConversationFilter } from './conversation-filters';
import { ConversationRow } from './conversation-row';

const MAX_ROW_COUNT = 3;

/** The latest conversations that a section shows, and one more that tells whether there are others. */
export const sectionQuery = { orderBy: 'lastMessageAt', direction: 'desc', limit: MAX_ROW_COUNT + 1 } as const;

interface ConversationsSectionProps {
  title: string;
  conversations: Conversation[];
  seeAll: { label: string; filter: ConversationFilter };
}

/** Shows nothing without conversations. */
export function ConversationsSection({ title, conversations, seeAll }: ConversationsSectionProps): ReactNode {
  if (conversations.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {conversations.slice(0, MAX_ROW_COUNT).map((conversation) => (
          <ConversationRow key={conversation.id} conversation={conversation} />
        ))}
        {conversations.length > MAX_ROW_COUNT && (
          <ListRow
            icon="list-outline"
            title={seeAll.label}
            onPress={() => router.navigate(`/messages?filter=${seeAll.filter}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
