import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../ui/empty-state';
import { List } from '../../../ui/list';
import { Screen } from '../../../ui/screen';
import { useCurrentTime } from '../../../ui/use-current-time';
import { ArrearsRow } from './arrears-row';
import { useTenanciesInArrears } from './use-tenancies-in-arrears';

export function ArrearsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { tenancies, loadMore } = useTenanciesInArrears(now);
  return (
    <Screen title={t('tenancies.arrears.title')} layout="fixed">
      <List
        items={tenancies}
        extraData={now}
        onEndReached={loadMore}
        renderItem={(tenancy) => <ArrearsRow tenancy={tenancy} now={now} />}
        emptyState={<EmptyState icon="checkmark-circle-outline" title={t('tenancies.arrears.empty')} />}
      />
    </Screen>
  );
}
