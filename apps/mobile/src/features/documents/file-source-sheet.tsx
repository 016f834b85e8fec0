import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline, useServices } from '../../data/use-runtime';
import type { FileSource, LocalFile, PickOptions } from '../../device/files';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];
export const DOCUMENT_MIME_TYPES = ['application/pdf', ...IMAGE_MIME_TYPES];

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'files', icon: 'document-outline' },
] as const;

interface FileSourcesProps extends PickOptions {
  onPick(files: LocalFile[]): void;
}

export function FileSources({ onPick, ...pickOptions }: FileSourcesProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const { data: recoveredFiles = [] } = useQuery({ queryKey: ['recovered-files'], queryFn: files.recoverPickedFiles });
  const picker = useMutation({
    mutationFn: (source: FileSource) => files.pick(source, pickOptions),
    onSuccess(result) {
      if (result !== 'permission_denied' && result.length > 0) {
        onPick(result);
      }
    },
  });

  return (
    <Column gap="lg">
      {!isOnline && <Banner tone="warning" icon="cloud-offline-outline" message={t('common.offlineError')} />}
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
            onPress={() => picker.isPending || picker.mutate(source)}
          />
        ))}
      </RowGroup>
    </Column>
  );
}

interface FileSourceSheetProps extends FileSourcesProps {
  title: string;
  onClose(): void;
  /** Shown above the sources. */
  children?: ReactNode;
}

/** Stays open behind the system picker: iOS cannot present a picker while a modal is closing. */
export function FileSourceSheet({ title, onPick, onClose, children, ...pickOptions }: FileSourceSheetProps): ReactNode {
  function pickFiles(files: LocalFile[]): void {
    onClose();
    onPick(files);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <FileSources {...pickOptions} onPick={pickFiles} />
    </Sheet>
  );
}
