import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import type { FileSource, LocalFile, PickOptions } from '../../device/files';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { OfflineNotice } from '../../ui/offline-notice';

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'files', icon: 'document-outline' },
] as const;

export interface FileSourcesProps extends PickOptions {
  onPick(files: LocalFile[]): void;
}

export function FileSources({ onPick, ...pickOptions }: FileSourcesProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const { data: recoveredFiles = [] } = useQuery({ queryKey: ['recovered-files'], queryFn: files.recoverPickedFiles });
  const picker = useMutation({
    mutationFn: (source: FileSource) => files.pick(source, pickOptions),
    onSuccess(result) {
      if (result !== 'permission_denied' && result.length > 0) {
        onPick(result);
      }
    },
  });

  function openPicker(source: FileSource): void {
    if (!picker.isPending) {
      picker.mutate(source);
    }
  }

  return (
    <Column gap="lg">
      <OfflineNotice />
      {picker.data === 'permission_denied' && <Banner tone="danger" message={t('documents.permissionDenied')} />}
      <ErrorBanner error={picker.error} />
      <RowGroup>
        {recoveredFiles.length > 0 && (
          <ListRow
            icon="refresh-outline"
            title={t('documents.sources.recovered')}
            onPress={() => onPick(recoveredFiles.slice(0, pickOptions.maxCount))}
          />
        )}
        {sources.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`documents.sources.${source}`)}
            onPress={() => openPicker(source)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
