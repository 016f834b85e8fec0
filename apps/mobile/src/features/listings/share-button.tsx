import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { IconButton } from '../../ui/button';

export function ShareButton({ listingId }: { listingId: string }): ReactNode {
  const { t } = useTranslation();
  const { links, apiUrl } = useServices();
  return (
    <IconButton
      icon="share-outline"
      label={t('listings.detail.share')}
      onPress={() => links.shareUrl(`${apiUrl}/listings/${listingId}`)}
    />
  );
}
