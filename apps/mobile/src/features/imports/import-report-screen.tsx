import type { ImportReport } from '@rental/domain/imports';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CountsCard } from './counts-card';
import { DeleteDraftsButton } from './delete-drafts-button';
import { ProblemsSection } from './problems-section';
import { PublishDraftsButton } from './publish-drafts-button';

// Progress is polled, because a synced record would arrive only after the listings that it counts.
const POLL_INTERVAL_MS = 500;

function ImportProgress({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const doneCount = report.createdCount + report.updatedCount;
  const total = doneCount + report.pendingCount;
  return (
    <Column>
      <EmptyState
        icon="cloud-upload-outline"
        title={t('imports.report.running')}
        message={t('imports.report.progress', { doneCount, total })}
      />
      <ProgressBar label={t('imports.report.running')} fraction={doneCount / total} />
    </Column>
  );
}

export function ImportReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [isPublished, setIsPublished] = useState(false);
  const query = useQuery({
    queryKey: ['imports', id],
    queryFn: () => api.imports.get({ id }),
    refetchInterval: ({ state }) => (state.data?.pendingCount ? POLL_INTERVAL_MS : false),
  });
  const report = query.data;

  if (!report) {
    return <FallbackScreen title={t('imports.title')} error={query.error} onRetry={query.refetch} />;
  }
  if (report.pendingCount > 0) {
    return (
      <Screen title={t('imports.title')}>
        <ImportProgress report={report} />
      </Screen>
    );
  }
  const hasDrafts = report.draftCount > 0 && !isPublished;
  const footer = (
    <>
      {isPublished && <Banner tone="accent" message={t('imports.report.published')} />}
      {hasDrafts && (
        <PublishDraftsButton draftCount={report.draftCount} importId={id} onPublished={() => setIsPublished(true)} />
      )}
      <Button
        variant={hasDrafts ? 'plain' : 'primary'}
        label={t('imports.report.openListings')}
        onPress={() => router.dismissTo('/listings')}
      />
    </>
  );
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <Column gap="xs">
        <Text role="heading" variant="title">
          {t('imports.report.finished')}
        </Text>
        <Text color="neutral">{report.fileName}</Text>
      </Column>
      <CountsCard {...report} />
      <ProblemsSection problems={report.problems} />
      {hasDrafts && <DeleteDraftsButton importId={id} />}
    </Screen>
  );
}
