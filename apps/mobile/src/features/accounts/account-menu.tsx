import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { LanguageRow } from './language-row';
import { SignOutRow } from './sign-out-row';

/** The settings on the Profile or Account tab. */
export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <>
      {role !== 'verifier' && (
        <RowGroup>
          <ListRow
            icon="lock-closed-outline"
            title={t('accounts.menu.vault')}
            onPress={() => router.navigate('/vault')}
          />
          {role === 'professional' && (
            <ListRow
              icon="shield-checkmark-outline"
              title={t('accounts.menu.verification')}
              onPress={() => router.navigate('/verification')}
            />
          )}
          {role === 'professional' && (
            <ListRow
              icon="document-text-outline"
              title={t('leases.templates.title')}
              onPress={() => router.navigate('/lease-templates')}
            />
          )}
          <ListRow
            icon="notifications-outline"
            title={t('accounts.menu.notifications')}
            onPress={() => router.navigate('/notification-settings')}
          />
        </RowGroup>
      )}
      <RowGroup>
        <LanguageRow />
        <ListRow
          icon="key-outline"
          title={t('accounts.password')}
          onPress={() => router.navigate('/change-password')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('accounts.devices.title')}
          onPress={() => router.navigate('/devices')}
        />
        {role !== 'verifier' && (
          <>
            <ListRow
              icon="download-outline"
              title={t('privacy.export.title')}
              onPress={() => router.navigate('/export-data')}
            />
            <ListRow
              icon="trash-outline"
              title={t('privacy.deletion.title')}
              onPress={() => router.navigate('/delete-account')}
            />
          </>
        )}
        <SignOutRow />
      </RowGroup>
    </>
  );
}
