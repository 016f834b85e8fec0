import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ui/list-row';

export function VaultRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow icon="lock-closed-outline" title={t('documents.vault.title')} onPress={() => router.navigate('/vault')} />
  );
}
