import type { VerificationStatus } from '@rental/domain/verifications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { ModerationList } from './moderation-list';
import { SubmissionRow } from './queue-row';
import { useModerationPages } from './use-moderation';

const DECIDED_STATUSES: VerificationStatus[] = ['approved', 'rejected', 'revoked'];

export function ProfessionalsScreen(): ReactNode {
  const { t } = useTranslation();
  const [status, setStatus] = useState<VerificationStatus>('approved');
  const [query, setQuery] = useState('');
  const professionals = useModerationPages(['professionals', status, query], (api, position) =>
    api.moderation.listVerifications({ ...position, status, query }),
  );
  return (
    <Screen title={t('navigation.tabs.professionals')} layout="fixed">
      <SearchBar label={t('moderation.professionals.search')} value={query} onChangeText={setQuery} />
      <FilterBar
        label={t('moderation.professionals.filter')}
        options={DECIDED_STATUSES.map((value) => ({ value, label: t(`verifications.status.${value}`) }))}
        value={status}
        onChange={setStatus}
      />

      <ModerationList
        key={status}
        pages={professionals}
        query={query}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('moderation.professionals.emptyTitle')}
            message={t('moderation.professionals.emptyMessage')}
          />
        }
        renderItem={(verification) => <SubmissionRow verification={verification} />}
      />
    </Screen>
  );
}
