import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useRecord } from '../../../data/use-records';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { getThreadAddress } from '../thread-address';
import { Thread } from './thread';

export function ConversationScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const conversation = useRecord('conversations', id);
  const listing = useRecord('listings', conversation?.listingId);

  if (!conversation) {
    return <FallbackScreen isMissing={conversation === null} />;
  }
  return (
    <Thread
      key={id}
      thread={getThreadAddress(conversation)}
      conversation={conversation}
      listing={listing}
      counterpartName={conversation.counterpartName}
      listingTitle={listing?.title ?? ''}
    />
  );
}
