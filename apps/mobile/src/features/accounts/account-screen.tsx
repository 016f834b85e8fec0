import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { AccountHeader } from './account-header';
import { AccountMenu } from './account-menu';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.tabs.account')}>
      <AccountHeader />
      <AccountMenu />
    </Screen>
  );
}
