import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorBanner } from '../../ui/error-banner';
import { Screen } from '../../ui/screen';
import { VaultGate } from '../documents/lock/vault-gate';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { files, apiUrl } = useServices();
  const exportData = useCommand(async (api) => {
    const { url } = await api.privacy.createExportUrl();
    await files.shareDownload(apiUrl + url, { name: 'rental-companion.zip', mime: 'application/zip' });
  });

  const footer = (
    <>
      <ErrorBanner error={exportData.error} />
      <Button label={t('privacy.export.submit')} isBusy={exportData.isRunning} onPress={exportData.run} />
    </>
  );
  // The export holds the Vault's files, so the Vault's lock covers it.
  return (
    <VaultGate title={t('privacy.export.title')}>
      <Screen title={t('privacy.export.title')} footer={footer}>
        <EmptyState icon="download-outline" title={t('privacy.export.heading')} message={t('privacy.export.message')} />
      </Screen>
    </VaultGate>
  );
}
