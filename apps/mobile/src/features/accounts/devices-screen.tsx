import type { Device } from '@rental/domain/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../data/use-cached-query';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import { FallbackScreen } from '../../ui/fallback-screen';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const runtime = useRuntime();
  const confirmAction = useConfirm();
  const { data: devices, error, refetch } = useCachedQuery('devices', () => runtime.api.accounts.listDevices());
  const signOut = useCommand((api, id: string) => api.accounts.signOutDevice({ id }), { onSuccess: () => refetch() });

  function confirmSignOut({ id, name }: Device): void {
    confirmAction(t('accounts.devices.question', { name, returnObjects: true }), () => signOut.run(id));
  }

  if (!devices) {
    return <FallbackScreen title={t('accounts.devices.title')} error={error} onRetry={refetch} />;
  }
  return (
    <Screen title={t('accounts.devices.title')} onRefresh={refetch}>
      <Text color="neutral">{t('accounts.devices.message')}</Text>
      <ErrorBanner error={signOut.error} />
      <RowGroup>
        {devices.map((device) => (
          <ListRow
            key={device.id}
            icon="phone-portrait-outline"
            title={device.name}
            subtitle={
              device.isCurrent
                ? t('accounts.devices.current')
                : t('accounts.devices.lastUsed', { date: formatInstantDate(device.lastUsedAt) })
            }
            trailing={
              !device.isCurrent && (
                <IconButton
                  icon="log-out-outline"
                  label={t('accounts.devices.signOut', { name: device.name })}
                  onPress={() => confirmSignOut(device)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
