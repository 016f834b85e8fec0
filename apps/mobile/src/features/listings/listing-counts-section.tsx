import { LISTING_STATUSES, type ListingStatus } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordCount } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

function StatusCount({ status }: { status: ListingStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const listingCount = useRecordCount('listings', { status });
  const label = t(`listings.status.${status}`);
  const countText = listingCount === undefined ? '–' : formatNumber(listingCount);
  return (
    <Touchable
      label={`${label}: ${countText}`}
      onPress={() => router.navigate(`/listings?filter=${status}`)}
      style={{ flexGrow: 1, alignItems: 'center' }}
    >
      <Text variant="title">{countText}</Text>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
    </Touchable>
  );
}

export function ListingCountsSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('listings.list.yours')}>
      <Card>
        <Row gap="xs" shouldWrap>
          {LISTING_STATUSES.map((status) => (
            <StatusCount key={status} status={status} />
          ))}
        </Row>
      </Card>
    </Section>
  );
}
