import { REPORT_KINDS, type ConditionReport, type ReportKind } from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../data/use-records';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { StatusChip } from '../../ui/status-chip';
import { StartSheet } from './start-sheet';
import { useReportStage } from './use-report-stage';

const kindIcons = { move_in: 'enter-outline', move_out: 'exit-outline' } as const;

function ReportRow({ report, tenancy }: { report: ConditionReport; tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const { tone, label } = useReportStage(report, tenancy);
  return (
    <ListRow
      icon={kindIcons[report.kind]}
      title={t(`inspections.kinds.${report.kind}`)}
      subtitle={t('inspections.roomCount', { count: report.rooms.length })}
      statusText={label}
      onPress={() => router.navigate(`/condition-reports/${report.id}`)}
    >
      <StatusChip tone={tone} label={label} />
    </ListRow>
  );
}

export function ConditionReportsSection({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const [kindToStart, setKindToStart] = useState<ReportKind | null>(null);
  const reports = useRecords('conditionReports', { where: { tenancyId: tenancy.id }, limit: REPORT_KINDS.length });
  const canStart = tenancy.closedDate === null;
  if (!reports) {
    return null;
  }
  return (
    <Section title={t('inspections.title')}>
      <RowGroup>
        {REPORT_KINDS.map((kind) => {
          const report = reports.find((candidate) => candidate.kind === kind);
          return report ? (
            <ReportRow key={kind} report={report} tenancy={tenancy} />
          ) : (
            <ListRow
              key={kind}
              icon={kindIcons[kind]}
              title={t(`inspections.kinds.${kind}`)}
              subtitle={t('inspections.notStarted')}
              onPress={canStart ? () => setKindToStart(kind) : undefined}
            />
          );
        })}
      </RowGroup>
      {kindToStart && <StartSheet tenancy={tenancy} kind={kindToStart} onClose={() => setKindToStart(null)} />}
    </Section>
  );
}
