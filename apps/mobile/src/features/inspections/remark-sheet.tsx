import { RemarkFields, type Room } from '@rental/domain/inspections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';

export function RemarkSheet({ reportId, room, onClose }: { reportId: string; room: Room; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(RemarkFields, { remark: room.remark });
  const save = useCommand(
    (api, fields: RemarkFields) => api.inspections.saveRemark({ ...fields, reportId, roomId: room.id }),
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={room.name}

      submitLabel={t('common.save')}
      form={form}
      command={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="remark"
        label={t('inspections.remark.field')}
        hint={t('inspections.remark.hint')}
        autoFocus
        multiline
      />
    </FormSheet>
  );
}
