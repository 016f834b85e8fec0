import { getDocumentFileName, type Document } from '@rental/domain/documents';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useConfirm } from '../../ui/use-confirm';
import { AccessSheet } from './access-sheet';
import { EditDocumentSheet } from './edit-document-sheet';
import { VaultGate } from './lock/vault-gate';
import { PageViewer } from './page-viewer';

function DocumentDetail({ document }: { document: Document }): ReactNode {
  const { id } = document;
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const confirmAction = useConfirm();
  const [openSheet, setOpenSheet] = useState<'edit' | 'access'>();
  const access = useRecord('documentAccess', id);
  const grants = access?.grants ?? [];
  const pages = useQuery({ queryKey: ['document-pages', id], queryFn: () => api.documents.getPages({ id }) });
  const sharing = useCommand(async () => {
    const { originalUrl } = await api.documents.getFileUrls({ id });
    const file = { name: getDocumentFileName(document), mime: document.mime };
    await services.files.shareDownload(services.apiUrl + originalUrl, file);
  });
  const deletion = useCommand(() => api.documents.delete({ id }), {
    onSuccess: () => (router.canGoBack() ? router.back() : router.replace('/vault')),
  });

  function shareCopy(): void {
    deletion.reset();
    sharing.run();
  }

  function confirmDeletion(): void {
    sharing.reset();
    confirmAction(t('documents.deletion', { returnObjects: true }), deletion.run);
  }

  const footer = (
    <>
      {sharing.isRunning && <Banner tone="neutral" icon="share-outline" message={t('documents.preparingCopy')} />}
      <ErrorBanner error={sharing.error ?? deletion.error} />
      <Row gap="none">
        <Column flex={1}>
          <ListRow
            icon={access ? 'eye-outline' : 'lock-closed-outline'}
            title={t('documents.access.title')}
            subtitle={access ? t('documents.access.count', { count: grants.length }) : t('documents.access.onlyYou')}
            trailing={null}
            onPress={() => setOpenSheet('access')}
          />
        </Column>
        <IconButton icon="create-outline" label={t('common.edit')} onPress={() => setOpenSheet('edit')} />
        <IconButton icon="trash-outline" label={t('common.delete')} onPress={confirmDeletion} />
      </Row>
    </>
  );

  return (
    <Screen
      title={document.name}
      layout="fixed"
      headerAction={<IconButton icon="share-outline" label={t('documents.share')} onPress={shareCopy} />}
      footer={access !== undefined && footer}
    >
      <PageViewer pages={pages} />
      {openSheet === 'edit' && <EditDocumentSheet document={document} onClose={() => setOpenSheet(undefined)} />}
      {openSheet === 'access' && <AccessSheet grants={grants} onClose={() => setOpenSheet(undefined)} />}
    </Screen>
  );
}

export function DocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useRecord('documents', id);
  return (
    <VaultGate>
      {document ? <DocumentDetail document={document} /> : <FallbackScreen isMissing={document === null} />}
    </VaultGate>
  );
}
