import { ApplicationNote } from '@rental/domain/applications';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { FormSheet } from '../../../ui/form/form-sheet';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { ListRow } from '../../../ui/list-row';

function NoteSheet({ initialNote, onClose }: { initialNote: ApplicationNote; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(ApplicationNote, initialNote);
  const save = useCommand((api, note: ApplicationNote) => api.applications.saveNote(note), { onSuccess: onClose });
  return (
    <FormSheet
      title={t('applications.note.title')}
      submitLabel={t('common.save')}
      form={form}
      command={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('applications.note.label')}
        hint={t('applications.note.hint')}
        multiline
        autoFocus
      />
    </FormSheet>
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
