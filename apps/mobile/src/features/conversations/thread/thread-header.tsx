import type { Conversation, IssueStatus } from '@rental/domain/conversations';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFormat } from '../../../i18n/use-format';
import { ErrorBanner } from '../../../ui/error-banner';
import { Icon } from '../../../ui/icon';
import { InlineButton } from '../../../ui/inline-button';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { useIsOwner } from '../../leases/use-party';
import { ListingPhoto } from '../../listings/listing-photo';
import { useListingPath } from '../../listings/use-listing-path';
import { VerifiedBadge } from '../../listings/verified-badge';
import { IssueStatusChip } from '../issue-status-chip';

function IssueHeader({ issue, listingTitle }: { issue: Conversation; listingTitle?: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const setStatus = useCommand((api, status: IssueStatus) =>
    api.conversations.setIssueStatus({ id: issue.id, status }),
  );
  const isOpen = issue.issueStatus === 'open';
  return (
    <Column gap="none" style={styles.header}>
      <Text role="heading" variant="strong" numberOfLines={2}>
        {issue.issueTitle}
      </Text>
      <Row gap="sm" shouldWrap>
        <IssueStatusChip conversation={issue} />
        <Text variant="caption" color="neutral" numberOfLines={1} style={{ flex: 1, minWidth: '25%' }}>
          {listingTitle}
        </Text>
        {!issue.readOnlyReason && (
          <InlineButton
            icon={isOpen ? 'checkmark-circle-outline' : 'refresh-outline'}
            text={t(isOpen ? 'conversations.issues.resolve' : 'conversations.issues.reopen')}
            isDisabled={setStatus.isRunning}
            onPress={() => setStatus.run(isOpen ? 'resolved' : 'open')}
          />
        )}
      </Row>
      <ErrorBanner error={setStatus.error} />
    </Column>
  );
}

function ListingHeader({ listing }: { listing: Listing }): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormat();
  const isOwner = useIsOwner();
  const path = useListingPath(listing.id);
  return (
    <Touchable label={listing.title} onPress={() => router.navigate(path)} style={styles.header}>
      <Row>
        <ListingPhoto
          photoId={listing.photoIds[0]}
          thumbhash={listing.coverThumbhash}
          size="thumbnail"
          style={styles.photo}
        />
        <Column gap="none" flex={1}>
          <Text variant="label" numberOfLines={1}>
            {listing.title}
          </Text>
          <Row gap="sm" shouldWrap style={{ rowGap: 0 }}>
            <Text variant="caption" color="neutral">
              {formatMoney(listing.rent, listing.currency)}
            </Text>
            {!isOwner && listing.isOwnerVerified && <VerifiedBadge />}
          </Row>
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Touchable>
  );
}

/** Says what the thread is about: its issue, or else its listing. */
export function ThreadHeader(props: { conversation: Conversation | null; listing?: Listing | null }): ReactNode {
  const { conversation, listing } = props;
  if (conversation?.isIssue) {
    return <IssueHeader issue={conversation} listingTitle={listing?.title} />;
  }
  return listing && <ListingHeader listing={listing} />;
}

const useStyles = createStylesHook((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  photo: { width: MIN_TARGET_SIZE, borderRadius: radii.sm },
}));
