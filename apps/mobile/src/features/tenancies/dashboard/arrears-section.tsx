import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useCurrentTime } from '../../../ui/use-current-time';
import { ArrearsRow } from './arrears-row';
import { useTenanciesInArrears } from './use-tenancies-in-arrears';

const PREVIEW_COUNT = 3;

export function ArrearsSection(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { tenancies = [] } = useTenanciesInArrears(now, PREVIEW_COUNT + 1);
  if (tenancies.length === 0) {
    return null;
  }
  return (
    <Section title={t('tenancies.arrears.title')}>
      <RowGroup>
        {tenancies.slice(0, PREVIEW_COUNT).map((tenancy) => (
          <ArrearsRow key={tenancy.id} tenancy={tenancy} now={now} />
        ))}
        {tenancies.length > PREVIEW_COUNT && (
          <ListRow icon="list-outline" title={t('tenancies.arrears.all')} onPress={() => router.navigate('/arrears')} />
        )}
      </RowGroup>
    </Section>
  );
}
