import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useOpenApplication } from './use-open-application';

export function ApplyButton({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const application = useOpenApplication(listing.id);
  if (application?.submittedAt) {
    return <Button label={t('applications.view')} onPress={() => router.navigate(`/applications/${application.id}`)} />;
  }
  return <Button label={t('applications.apply')} onPress={() => router.navigate(`/apply/${listing.id}`)} />;
}
