import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useUser } from '../../../data/use-user';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { useListing } from '../../listings/use-listing';
import { getThreadKey, useConversation, useUnsentMessages } from '../thread-address';
import { Thread } from './thread';

/** The general thread of a listing, which may not exist yet. A professional must pass `renterId`. */
export function ListingConversationScreen(): ReactNode {
  const user = useUser();
  const { listingId, renterId = user.id } = useLocalSearchParams<{ listingId: string; renterId?: string }>();
  const thread = { listingId, renterId, issueId: null };
  const conversation = useConversation(thread);
  const [unsentMessage] = useUnsentMessages(thread);
  const { listing, error, refetch } = useListing(listingId);
  // A refused first message stays readable after its listing has gone.
  const counterpartName = conversation?.counterpartName ?? listing?.ownerName ?? unsentMessage?.counterpartName;
  const canStart = user.role === 'renter' && renterId === user.id;

  if (conversation === undefined || (conversation === null && !canStart)) {
    return <FallbackScreen isMissing={conversation === null} />;
  }
  if (counterpartName === undefined) {
    return <FallbackScreen isMissing={listing === null} error={error} onRetry={refetch} />;
  }
  return (
    <Thread
      key={getThreadKey(thread)}
      thread={thread}
      conversation={conversation}
      listing={listing}
      counterpartName={counterpartName}
      listingTitle={listing?.title ?? unsentMessage?.listingTitle ?? ''}
    />
  );
}
