import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord, useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { ActionRow } from '../../ui/action-row';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ListingPhoto } from '../listings/listing-photo';

const MAX_ROW_COUNT = 10;

function InvitationRow({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const listing = useRecord('listingPreviews', id)?.summary;
  const dismiss = useCommand((api) => api.invitations.dismiss({ id }));
  if (!listing) {
    return null;
  }
  return (
    <ActionRow
      action={{ icon: 'close', label: t('invitations.dismiss', { title: listing.title }), onPress: dismiss.run }}
    >
      <ListRow
        title={listing.title}
        subtitle={`${formatMoney(listing.rent, listing.currency)} · ${listing.district || listing.cityName}`}
        leading={<ListingPhoto photoId={listing.coverPhotoId} thumbhash={listing.coverThumbhash} size="thumbnail" />}
        trailing={null}
        onPress={() => router.navigate(`/listings/${id}`)}
      >
        <ErrorBanner error={dismiss.error} />
      </ListRow>
    </ActionRow>
  );
}

export function InvitationsSection(): ReactNode {
  const { t } = useTranslation();
  const invitations = useRecords('invitations', { orderBy: 'createdAt', direction: 'desc', limit: MAX_ROW_COUNT });
  if (!invitations?.length) {
    return null;
  }
  return (
    <Section title={t('invitations.received')}>
      <RowGroup>
        {invitations.map(({ id }) => (
          <InvitationRow key={id} id={id} />
        ))}
      </RowGroup>
    </Section>
  );
}
