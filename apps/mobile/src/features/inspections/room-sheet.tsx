import {
  canRemoveRoom,
  ROOM_CONDITIONS,
  RoomFields,
  type ConditionReport,
  type Room,
} from '@rental/domain/inspections';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { DestructiveButton } from '../../ui/destructive-action';
import { ChoiceField } from '../../ui/form/choice-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';

interface RoomSheetProps {
  report: ConditionReport;
  room?: Room;
  onClose(): void;
}

/** Edits `room`, or adds a room if there is none. */
export function RoomSheet({ report, room, onClose }: RoomSheetProps): ReactNode {
  const { t } = useTranslation();
  const [newRoomId] = useState(useServices().createId);
  const ids = { reportId: report.id, roomId: room?.id ?? newRoomId };
  const form = useSchemaForm(RoomFields, {
    name: room?.name ?? '',
    condition: room?.condition ?? null,
    notes: room?.notes ?? '',
  });
  const save = useCommand((api, fields: RoomFields) => api.inspections.saveRoom({ ...fields, ...ids }), {
    onSuccess: onClose,
  });
  const removal = useCommand((api) => api.inspections.removeRoom(ids));
  const question = t('inspections.room.remove', { returnObjects: true });

  return (
    <FormSheet
      title={room?.name ?? t('inspections.room.add')}

      submitLabel={t('common.save')}
      form={form}
      command={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('inspections.room.name')} />
      <ChoiceField
        control={form.control}
        name="condition"
        label={t('inspections.room.condition')}
        options={ROOM_CONDITIONS.map((value) => ({ value, label: t(`inspections.conditions.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="notes"
        label={t('inspections.room.notes')}
        hint={t('inspections.room.notesHint')}
        isOptional
        multiline
      />
      {room && canRemoveRoom(report, room) && <DestructiveButton question={question} command={removal} />}
    </FormSheet>
  );
}
