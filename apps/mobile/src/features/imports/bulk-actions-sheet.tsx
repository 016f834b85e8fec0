import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface BulkActionsSheetProps {
  hasDrafts: boolean;
  onShowDrafts(): void;
  onClose(): void;
}

export function BulkActionsSheet({ hasDrafts, onShowDrafts, onClose }: BulkActionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { apiUrl, files } = useServices();
  const exportListings = useCommand(
    async (api) => {
      const { url } = await api.imports.getExportUrl();
      await files.shareDownload(apiUrl + url, { name: 'listings.csv', mime: 'text/csv' });
    },
    { onSuccess: onClose },
  );

  function openImport(): void {
    onClose();
    router.navigate('/imports/new');
  }

  function showDrafts(): void {
    onClose();
    onShowDrafts();
  }

  return (
    <Sheet title={t('imports.menu.title')} onClose={onClose}>
      <ErrorBanner error={exportListings.error} />
      <RowGroup>
        <ListRow
          icon="cloud-upload-outline"
          title={t('imports.menu.import')}
          subtitle={t('imports.menu.importHint')}
          onPress={openImport}
        />
        {hasDrafts && (
          <ListRow
            icon="megaphone-outline"
            title={t('imports.menu.drafts')}
            subtitle={t('imports.menu.draftsHint')}
            onPress={showDrafts}
          />
        )}
        <ListRow
          icon="share-outline"
          title={t('imports.menu.export')}
          subtitle={t('imports.menu.exportHint')}
          trailing={exportListings.isRunning ? <ActivityIndicator /> : null}
          onPress={exportListings.run}
        />
      </RowGroup>
    </Sheet>
  );
}
