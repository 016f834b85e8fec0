import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { usePushPermission } from './use-push-permission';

/** Gives the reason before the system asks. After a refusal it shows only with `shouldOfferSettings`. */
export function PushPermissionBanner({ shouldOfferSettings }: { shouldOfferSettings?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { permission = 'granted', requestPermission } = usePushPermission();
  if (permission === 'granted' || (permission === 'blocked' && !shouldOfferSettings)) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon="notifications-outline"
      message={t(`notifications.permission.${permission}.message`)}
      action={{ label: t(`notifications.permission.${permission}.action`), onPress: requestPermission }}
    />
  );
}
