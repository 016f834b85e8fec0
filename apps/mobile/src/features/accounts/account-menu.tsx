import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../data/use-user';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { VaultRow } from '../documents/vault-row';
import { LanguageRow } from './language-row';
import { SignOutRow } from './sign-out-row';

function PartyRows(): ReactNode {
  const { t } = useTranslation();
  const isProfessional = useUser().role === 'professional';
  return (
    <RowGroup>
      <VaultRow />
      {isProfessional && (
        <>
          <ListRow
            icon="shield-checkmark-outline"
            title={t('accounts.menu.verification')}
            onPress={() => router.navigate('/verification')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('leases.templates.title')}
            onPress={() => router.navigate('/lease-templates')}
          />
        </>
      )}
    </RowGroup>
  );
}

function PrivacyRows(): ReactNode {
  const { t } = useTranslation();
  return (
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
  );
}

/** The menu on the Profile or Account tab. */
export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const isParty = useUser().role !== 'verifier';

  return (
    <>
      {isParty && <PartyRows />}
      <Section title={t('accounts.menu.settings')}>
        <RowGroup>
          {isParty && (
            <ListRow
              icon="notifications-outline"
              title={t('accounts.menu.notifications')}
              onPress={() => router.navigate('/notification-settings')}
            />
          )}
          <LanguageRow />
        </RowGroup>
      </Section>
      <Section title={t('accounts.menu.security')}>
        <RowGroup>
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
          {isParty && <PrivacyRows />}
        </RowGroup>
      </Section>
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </>
  );
}
