import { canEditReport, isReportComplete, MAX_ROOM_COUNT, type ConditionReport } from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstRecord, useRecord } from '../../data/use-records';
import { useRuntime } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { FallbackScreen } from '../../ui/fallback-screen';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PdfRow } from '../leases/pdf-row';
import { ConfirmButton } from './confirm-button';
import { RoomCard } from './room-card';
import { RoomSheet } from './room-sheet';
import { useReportStage } from './use-report-stage';

function ReportProgress({ report: { rooms } }: { report: ConditionReport }): ReactNode {
  const { t } = useTranslation();
  const checkedCount = rooms.filter((room) => room.condition !== null).length;
  const label = t('inspections.progress', { checkedCount, roomCount: rooms.length });
  return (
    <>
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} fraction={checkedCount / Math.max(rooms.length, 1)} />
    </>
  );
}

function ReportDetails({ report, tenancy }: { report: ConditionReport; tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  const { stage, tone, message } = useReportStage(report, tenancy);
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const moveInReport = useFirstRecord('conditionReports', { where: { tenancyId: tenancy.id, kind: 'move_in' } });
  const isEditable = canEditReport(report, tenancy);
  const canAddRoom = useUser().id === report.authorId && isEditable && report.rooms.length < MAX_ROOM_COUNT;
  const nextStep = isReportComplete(report) ? <ConfirmButton report={report} /> : <ReportProgress report={report} />;

  return (
    <Screen
      title={t(`inspections.kinds.${report.kind}`)}
      footer={isEditable && stage !== 'waiting' && nextStep}
      onRefresh={useRuntime().sync.pull}
    >
      <Column>
        <Text color="neutral">{tenancy.address}</Text>
        <Banner tone={tone} message={message} />
        {stage === 'frozen' && (
          <RowGroup>
            <PdfRow title={t('inspections.pdf')} record={report} />
          </RowGroup>
        )}
      </Column>
      <Column>
        {report.rooms.map((room) => (
          <RoomCard
            key={room.id}
            tenancy={tenancy}
            report={report}
            room={room}
            moveInReport={report.kind === 'move_out' ? moveInReport : undefined}
          />
        ))}
        {canAddRoom && (
          <Button
            variant="secondary"
            icon="add"
            label={t('inspections.room.add')}
            onPress={() => setIsAddingRoom(true)}
          />
        )}
      </Column>
      {isAddingRoom && <RoomSheet report={report} onClose={() => setIsAddingRoom(false)} />}
    </Screen>
  );
}

export function ConditionReportScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const report = useRecord('conditionReports', id);
  const tenancy = useRecord('tenancies', report?.tenancyId);
  return report && tenancy ? (
    <ReportDetails report={report} tenancy={tenancy} />
  ) : (
    <FallbackScreen isMissing={report === null} />
  );
}
