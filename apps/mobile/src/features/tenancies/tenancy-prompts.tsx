import { getReportStage, REPORT_KINDS } from '@rental/domain/inspections';
import { canApplyLeaseEvent } from '@rental/domain/leases';
import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/use-records';
import { useUser } from '../../data/use-user';
import { Banner } from '../../ui/banner';
import { useParty } from '../leases/use-party';
import { useTenancyLeases } from '../leases/use-tenancy-leases';

/** Leads to the renewal and the reports that wait for the user, since their sections are far down the screen. */
export function TenancyPrompts({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const party = useParty();
  const renewal = useTenancyLeases(tenancy).find(({ status }) => canApplyLeaseEvent(status, `${party}Sign`));
  const reports = useRecords('conditionReports', { where: { tenancyId: tenancy.id }, limit: REPORT_KINDS.length });
  const report = reports?.find((candidate) => getReportStage(candidate, tenancy, user.id) === 'to_confirm');

  return (
    <>
      {renewal && (
        <Banner
          tone="warning"
          message={t('tenancies.prompts.renewal')}
          action={{ label: t('tenancies.prompts.sign'), onPress: () => router.navigate(`/leases/${renewal.id}`) }}
        />
      )}
      {report && (
        <Banner
          tone="warning"
          message={t('tenancies.prompts.report')}
          action={{
            label: t('tenancies.prompts.confirm'),
            onPress: () => router.navigate(`/condition-reports/${report.id}`),
          }}
        />
      )}
    </>
  );
}
