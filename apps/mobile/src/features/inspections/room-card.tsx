import {
  canEditReport,
  isReportFrozen,
  type ConditionReport,
  type Room,
  type RoomCondition,
} from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/use-runtime';
import { useUser } from '../../data/use-user';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { useLeaveGuard } from '../../ui/form/use-leave-guard';
import { InlineButton } from '../../ui/inline-button';
import { Row } from '../../ui/layout';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { spacing, type Tone } from '../../ui/tokens';
import { FileSourceSheet } from '../documents/file-source-sheet';
import { IMAGE_MIME_TYPES } from '../documents/mime-types';
import { UploadList } from '../documents/upload-list';
import { useUploads } from '../documents/use-uploads';
import { ConditionChips } from './condition-chips';
import { RemarkSheet } from './remark-sheet';
import { RoomEvidence } from './room-evidence';
import { RoomSheet } from './room-sheet';

const MAX_PICK_COUNT = 10;

const conditionTones: Record<RoomCondition | 'unchecked', Tone> = {
  good: 'accent',
  worn: 'warning',
  damaged: 'danger',
  unchecked: 'neutral',
};

interface RoomCardProps {
  tenancy: Tenancy;
  report: ConditionReport;
  room: Room;
  /** The report to compare a move-out report with. */
  moveInReport: ConditionReport | null | undefined;
}

export function RoomCard({ tenancy, report, room, moveInReport }: RoomCardProps): ReactNode {
  const { t } = useTranslation();
  const { api, sync } = useRuntime();
  const isAuthor = useUser().id === report.authorId;
  const isEditable = canEditReport(report, tenancy);
  const textAction = isAuthor ? 'room' : 'remark';
  const [openSheet, setOpenSheet] = useState<'room' | 'remark' | 'photos' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const uploads = useUploads(async ({ id }) => {
    await api.inspections.addPhoto({ reportId: report.id, roomId: room.id, uploadId: id });
    await sync.pull();
  });
  useLeaveGuard(uploads.isRunning);
  const condition = room.condition ?? 'unchecked';
  const moveInRoom = moveInReport?.rooms.find(({ id }) => id === room.id);
  const addPhotosLabel = t('inspections.photos.add', { room: room.name });

  return (
    <Card>
      <Row justify="space-between" shouldWrap>
        <Text role="heading" variant="strong">
          {room.name}
        </Text>
        <StatusChip tone={conditionTones[condition]} label={t(`inspections.conditions.${condition}`)} />
      </Row>
      {isAuthor && isEditable && room.condition === null && <ConditionChips reportId={report.id} room={room} />}
      <RoomEvidence tenancy={tenancy} report={report} room={room} />
      <UploadList uploads={uploads} />
      {isEditable && (
        <Row gap="none" shouldWrap style={{ columnGap: spacing.xl, marginVertical: -spacing.sm }}>
          <InlineButton
            icon="create-outline"
            text={t(`inspections.${textAction}.action`)}
            label={t(`inspections.${textAction}.actionLabel`, { room: room.name })}
            onPress={() => setOpenSheet(textAction)}
          />
          <InlineButton
            icon="camera-outline"
            text={t('inspections.photos.action')}
            label={addPhotosLabel}
            onPress={() => setOpenSheet('photos')}
          />
        </Row>
      )}
      {moveInReport && moveInRoom && (
        <>
          <Divider />
          <Text variant="label" color="neutral">
            {t(isReportFrozen(moveInReport) ? 'inspections.room.atMoveIn' : 'inspections.room.atMoveInUnconfirmed', {
              condition: t(`inspections.conditions.${moveInRoom.condition ?? 'unchecked'}`),
            })}
          </Text>
          <RoomEvidence tenancy={tenancy} report={moveInReport} room={moveInRoom} />
        </>
      )}
      {openSheet === 'room' && <RoomSheet report={report} room={room} onClose={closeSheet} />}
      {openSheet === 'remark' && <RemarkSheet reportId={report.id} room={room} onClose={closeSheet} />}
      {openSheet === 'photos' && (
        <FileSourceSheet
          title={addPhotosLabel}
          maxCount={MAX_PICK_COUNT}
          mimeTypes={IMAGE_MIME_TYPES}
          onPick={uploads.add}
          onClose={closeSheet}
        />
      )}
    </Card>
  );
}
