import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

interface MessageRowProps {
  thread: { listingId: string; renterId: string };
  recipientName: string;
}

/** Opens the general thread between a listing's owner and one renter. */
export function MessageRow({ thread: { listingId, renterId }, recipientName }: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="chatbubble-outline"
      title={t('conversations.messageTo', { name: recipientName })}
      onPress={() => router.navigate(`/listing-conversation/${listingId}?renterId=${renterId}`)}
    />
  );
}
