import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../data/use-runtime';
import { Banner } from './banner';

/** Explains why an action that needs a connection is disabled, and shows nothing while online. */
export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner tone="warning" icon="cloud-offline-outline" message={t('common.offlineError')} />
  );
}
