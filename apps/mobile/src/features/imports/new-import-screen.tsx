import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { UploadList } from '../documents/upload-list';
import { useUploads } from '../documents/use-uploads';
import { useLatestListing } from '../listings/use-latest-listing';
import { ImportWizard, type UploadedTable } from './wizard/import-wizard';

// Android's file providers report several different types for a CSV file.
const TABLE_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

function RecentImportsSection(): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const { formatInstant } = useFormat();
  const { data: imports = [] } = useQuery({ queryKey: ['imports'], queryFn: () => api.imports.listRecent() });
  if (imports.length === 0) {
    return null;
  }
  return (
    <Section title={t('imports.file.recent')}>
      <RowGroup>
        {imports.map(({ id, fileName, createdAt }) => (
          <ListRow
            key={id}
            icon="document-text-outline"
            title={fileName}
            subtitle={formatInstant(createdAt)}
            onPress={() => router.navigate(`/imports/${id}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

export function NewImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const latestListing = useLatestListing();
  const [table, setTable] = useState<UploadedTable>();
  const uploads = useUploads(async ({ id, file, abortController }) => {
    const summary = await api.imports.inspect({ id });
    if (!abortController.signal.aborted) {
      setTable({ id, fileName: file.name, summary });
    }
  });

  const picker = useMutation({
    mutationFn: () => services.files.pick('files', { maxCount: 1, mimeTypes: TABLE_MIME_TYPES }),
    onSuccess(files) {
      if (files !== 'permission_denied') {
        uploads.items.forEach(uploads.cancel);
        uploads.add(files);
      }
    },
  });

  function discardTable({ id }: UploadedTable): void {
    // If this request fails, the server's clean-up job deletes the upload.
    api.documents.cancelUpload({ id }).catch(() => undefined);
    setTable(undefined);
  }

  if (table) {
    return <ImportWizard table={table} latestListing={latestListing} onBack={() => discardTable(table)} />;
  }
  return (
    <Screen
      title={t('imports.title')}
      footer={<Button label={t('imports.file.choose')} isBusy={uploads.isRunning} onPress={picker.mutate} />}
    >
      <ErrorBanner error={picker.error} />
      <UploadList uploads={uploads} />
      <EmptyState icon="grid-outline" title={t('imports.file.heading')} message={t('imports.file.message')} />
      <RecentImportsSection />
    </Screen>
  );
}
