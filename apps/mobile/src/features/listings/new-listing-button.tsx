import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/button';

export function NewListingButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="add" label={t('listings.list.add')} onPress={() => router.navigate('/my-listings/new')} />;
}
