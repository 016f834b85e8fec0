import { RemarkFields, type Room } from '@rental/domain/inspections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useConfirmDiscard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';

export function RemarkSheet({ reportId, room, onClose }: { reportId: string; room: Room; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(RemarkFields, { remark: room.remark });
  const confirmDiscard = useConfirmDiscard(form.formState.isDirty);
  const save = useCommand(
    (api, fields: RemarkFields) => api.inspections.saveRemark({ ...fields, reportId, roomId: room.id }),
    { onSuccess: onClose },
  );
  return (
    <Sheet
      title={room.name}
      footer={<SubmitButton label={t('common.save')} form={form} command={save} />}
      onClose={() => confirmDiscard(onClose)}
    >
      <TextField
        control={form.control}
        name="remark"
        label={t('inspections.remark.field')}
        hint={t('inspections.remark.hint')}
        autoFocus
        multiline
      />
    </Sheet>
  );
}
