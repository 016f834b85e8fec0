import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/use-records';
import { Avatar } from '../../ui/avatar';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

const MAX_ROW_COUNT = 10;

/** The leases that wait for the professional's signature, longest wait first. */
export function LeasesToSignSection(): ReactNode {
  const { t } = useTranslation();
  const leases = useRecords('leases', {
    where: { status: 'signed_by_renter' },
    orderBy: 'renterSignedAt',
    limit: MAX_ROW_COUNT,
  });
  if (!leases?.length) {
    return null;
  }
  return (
    <Section title={t('leases.toSign')}>
      <RowGroup>
        {leases.map(({ id, renterName, address }) => (
          <ListRow
            key={id}
            title={renterName}
            subtitle={address}
            leading={<Avatar name={renterName} />}
            onPress={() => router.navigate(`/leases/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
