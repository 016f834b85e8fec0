import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../ui/empty-state';
import { FilterBar } from '../../ui/filter-bar';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import type { Option } from '../../ui/toggle-chip';
import { ModerationList } from './moderation-list';
import { ReportRow, SubmissionRow } from './queue-row';
import { useModerationPages } from './use-moderation';

type QueueName = 'submissions' | 'reports';

export function QueueScreen(): ReactNode {
  const { t } = useTranslation();
  const [queueName, setQueueName] = useState<QueueName>('submissions');
  const [query, setQuery] = useState('');
  const submissions = useModerationPages(['submissions', query], (api, position) =>
    api.moderation.listVerifications({ ...position, status: 'pending', query }),
  );
  const reports = useModerationPages(['reports', query], (api, position) =>
    api.moderation.listOpenReports({ ...position, query }),
  );

  function createOption(value: QueueName, count: number | undefined): Option<QueueName> {
    const label = t(`moderation.queue.${value}`);
    return { value, label: count ? t('moderation.queue.countedLabel', { label, count }) : label };
  }

  function renderEmptyState(message: string): ReactElement {
    return <EmptyState icon="checkmark-done-outline" title={t('moderation.queue.emptyTitle')} message={message} />;
  }

  return (
    <Screen title={t('navigation.tabs.queue')} layout="fixed">
      <SearchBar label={t('moderation.queue.search')} value={query} onChangeText={setQuery} />
      <FilterBar
        label={t('moderation.queue.filter')}
        options={[createOption('submissions', submissions.totalCount), createOption('reports', reports.totalCount)]}
        value={queueName}
        onChange={setQueueName}
      />

      {queueName === 'submissions' && (
        <ModerationList
          pages={submissions}
          query={query}
          emptyState={renderEmptyState(t('moderation.queue.noSubmissions'))}
          renderItem={(verification) => <SubmissionRow verification={verification} />}
        />
      )}
      {queueName === 'reports' && (
        <ModerationList
          pages={reports}
          query={query}
          emptyState={renderEmptyState(t('moderation.queue.noReports'))}
          renderItem={(report) => <ReportRow report={report} />}
        />
      )}
    </Screen>
  );
}
