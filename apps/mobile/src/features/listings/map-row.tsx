import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../data/use-runtime';
import { ListRow } from '../../ui/list-row';

export function MapRow({ address }: { address: string }): ReactNode {
  const { t } = useTranslation();
  const { links } = useServices();
  const openMap = useMutation({ mutationFn: () => links.openMap(address) });
  return (
    <ListRow
      icon="map-outline"
      title={t('listings.detail.openMap')}
      subtitle={openMap.isError ? t('listings.detail.noMapsApp') : undefined}
      onPress={openMap.mutate}
    />
  );
}
