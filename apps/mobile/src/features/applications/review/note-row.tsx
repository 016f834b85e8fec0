import { ApplicationNote } from '@rental/domain/applications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useConfirmDiscard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { ListRow } from '../../../ui/list-row';
import { Sheet } from '../../../ui/sheet';

function NoteSheet({ initialNote, onClose }: { initialNote: ApplicationNote; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ApplicationNote, initialNote);
  const confirmDiscard = useConfirmDiscard(form.formState.isDirty);
  const save = useCommand((api, note: ApplicationNote) => api.applications.saveNote(note), { onSuccess: onClose });
  return (
    <Sheet title={t('applications.note.title')} onClose={() => confirmDiscard(onClose)}>
      <TextField
        control={form.control}
        name="text"
        label={t('applications.note.label')}
        hint={t('applications.note.hint')}
        multiline
        autoFocus
      />
      <SubmitButton label={t('common.save')} form={form} command={save} />
    </Sheet>
  );
}

export function NoteRow({ applicationId }: { applicationId: string }): ReactNode {
  const { t } = useTranslation();
  const text = useRecord('applicationNotes', applicationId)?.text ?? '';
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon="lock-closed-outline"
        title={t(text ? 'applications.note.title' : 'applications.note.add')}
        subtitle={text}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <NoteSheet initialNote={{ id: applicationId, text }} onClose={() => setIsEditing(false)} />}
    </>
  );
}
