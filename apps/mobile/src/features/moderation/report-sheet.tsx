import { REPORT_REASONS, REPORT_SUBJECTS, ReportFields } from '@rental/domain/moderation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { ChoiceField } from '../../ui/form/choice-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';

interface ReportSheetProps {
  listingId: string;
  onSend(): void;
  onClose(): void;
}

export function ReportSheet({ listingId, onSend, onClose }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(useServices().createId);
  const form = useSchemaForm(ReportFields, { subject: 'listing', reason: null, details: '' });
  const send = useCommand((api, fields: ReportFields) => api.moderation.createReport({ ...fields, id, listingId }), {
    onSuccess: onSend,
  });
  return (
    <FormSheet
      title={t('moderation.report.title')}
      submitLabel={t('moderation.report.send')}
      form={form}
      command={send}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="subject"
        label={t('moderation.report.subject')}
        options={REPORT_SUBJECTS.map((value) => ({ value, label: t(`moderation.report.subjects.${value}`) }))}
      />
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('moderation.report.reason')}
        options={REPORT_REASONS.map((value) => ({ value, label: t(`moderation.report.reasons.${value}`) }))}
      />
      <TextField
        control={form.control}
        name="details"
        label={t('moderation.report.details')}
        hint={t('moderation.report.detailsHint')}
        isOptional
        multiline
      />
    </FormSheet>
  );
}
