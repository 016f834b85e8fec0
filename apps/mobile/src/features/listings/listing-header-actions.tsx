import type { Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { SaveButton } from '../matches/save-button';
import type { MarkActions } from '../matches/use-mark-actions';

export function ListingHeaderActions({
  listing,
  markActions,
}: {
  listing: Listing;
  markActions: MarkActions;
}): ReactNode {
  const { t } = useTranslation();
  const { links, apiUrl } = useServices();
  const isRenter = useUser().role === 'renter';
  return (
    <Row gap="none">
      <IconButton
        icon="share-outline"
        label={t('listings.detail.share')}
        onPress={() => links.shareUrl(`${apiUrl}/listings/${listing.id}`)}
      />
      {isRenter && <SaveButton listing={listing} markActions={markActions} />}
    </Row>
  );
}
