import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import type { FileSource, LocalFile, PickOptions } from '../../device/files';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

export const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic', 'image/heif'];

const sources = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'files', icon: 'document-outline' },
] as const;

interface FileSourceSheetProps extends PickOptions {
  title: string;
  onPick(files: LocalFile[]): void;
  onClose(): void;
}

/** Stays open behind the system picker: iOS cannot present a picker while a modal is closing. */
export function FileSourceSheet({ title, onPick, onClose, ...pickOptions }: FileSourceSheetProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const picker = useMutation({
    mutationFn: (source: FileSource) => files.pick(source, pickOptions),
    onSuccess(result) {
      if (result !== 'permission_denied' && result.length > 0) {
        onClose();
        onPick(result);
      }
    },
  });

  return (
    <Sheet title={title} onClose={onClose}>
      {picker.data === 'permission_denied' && <Banner tone="danger" message={t('documents.permissionDenied')} />}
      <ErrorBanner error={picker.error} />
      <RowGroup>
        {sources.map(({ source, icon }) => (
          <ListRow
            key={source}
            icon={icon}
            title={t(`documents.sources.${source}`)}
            onPress={() => picker.isPending || picker.mutate(source)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
