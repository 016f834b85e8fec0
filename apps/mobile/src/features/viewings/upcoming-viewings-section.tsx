import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useUpcomingViewings } from './use-upcoming';
import { ViewingRow } from './viewing-row';

const PREVIEW_COUNT = 3;

export function UpcomingViewingsSection(): ReactNode {
  const { t } = useTranslation();
  const { viewings = [] } = useUpcomingViewings();
  // The visitors of one slot can fill an owner's first page, which then says nothing about later slots.
  const canHaveMore = useUser().role === 'professional' || viewings.length > PREVIEW_COUNT;

  if (viewings.length === 0) {
    return null;
  }
  return (
    <Section title={t('viewings.upcoming')}>
      <RowGroup>
        {viewings.slice(0, PREVIEW_COUNT).map((viewing) => (
          <ViewingRow key={viewing.id} viewing={viewing} />
        ))}
        {canHaveMore && (
          <ListRow
            icon="list-outline"
            title={t('viewings.seeAll')}
            onPress={() => router.navigate('/upcoming-viewings')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
