import type { ListingSummary } from '@rental/domain/listings';
import { getCalendarDate } from '@rental/domain/values';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { Icon } from '../../ui/icon';
import { joinFacts } from '../../ui/join-facts';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createStylesHook } from '../../ui/theme';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ListingPhoto } from '../listings/listing-photo';
import { RentText } from '../listings/rent-text';
import { useListingFormat } from '../listings/use-listing-format';
import { VerifiedBadge } from '../listings/verified-badge';
import { SaveButton } from './save-button';
import type { MarkActions } from './use-mark-actions';

interface ListingCardProps {
  listing: ListingSummary;
  markActions: MarkActions;
}

export function ListingCard({ listing, markActions }: ListingCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clock, locale } = useServices();
  const { formatDate, formatMoney } = useFormat();
  const { title, rent, currency, availableFrom } = listing;
  const rooms = useListingFormat().formatRooms(listing, listing.country);

  const availability =
    availableFrom <= getCalendarDate(clock.now(), locale.timeZone)
      ? t('matches.availableNow')
      : t('matches.availableFrom', { date: formatDate(availableFrom) });
  const facts = [listing.district, listing.cityName, availability].filter(Boolean);

  return (
    <View style={styles.card}>
      <Touchable
        label={title}
        aria-valuetext={[formatMoney(rent, currency), rooms, ...facts, t('listings.verified')].join(', ')}
        onPress={() => router.navigate(`/listings/${listing.id}`)}
      >
        <ListingPhoto photoId={listing.coverPhotoId} thumbhash={listing.coverThumbhash} size="card" />
        {/* Only verified professionals have active listings. */}
        <View style={styles.badge}>
          <VerifiedBadge />
        </View>
        <Column gap="none" style={styles.text}>
          <RentText rent={rent} currency={currency} />
          <Text variant="strong">{rooms}</Text>
          <Text color="neutral" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="neutral">
            {joinFacts(facts)}
          </Text>
        </Column>
      </Touchable>
      <Row gap="none" style={styles.actions}>
        <Touchable
          label={t('matches.marks.hide', { title })}
          onPress={() => markActions.setMark(listing, 'hidden')}
          style={styles.action}
        >
          <Icon name="eye-off-outline" color="text" />
        </Touchable>
        <SaveButton listing={listing} markActions={markActions} />
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { marginVertical: spacing.md },
  text: { paddingTop: spacing.sm },
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  actions: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  action: { alignItems: 'center' },
}));
