import { getErrorCode } from '@rental/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ProtectedView } from './lock/screen-protection';
import { PageViewer } from './page-viewer';
import { useSharedPages } from './use-shared-pages';

export function SharedDocumentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const pages = useSharedPages(id);
  if (getErrorCode(pages.error) === 'NOT_FOUND') {
    return <FallbackScreen isMissing />;
  }
  return (
    <Screen
      title={pages.data?.name ?? ''}
      layout="fixed"
      footer={
        <Text variant="caption" color="neutral" align="center">
          {t('documents.viewer.sharedNotice')}
        </Text>
      }
    >
      <ProtectedView>
        <PageViewer key={id} pages={pages} />
      </ProtectedView>
    </Screen>
  );
}
