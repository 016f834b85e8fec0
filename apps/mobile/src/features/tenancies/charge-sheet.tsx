import { ChargeFields, type Tenancy } from '@rental/domain/tenancies';
import { addDays, getCalendarDate } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { AmountField } from '../../ui/form/amount-field';
import { DateField } from '../../ui/form/date-field';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useConfirmDiscard } from '../../ui/form/use-leave-guard';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Sheet } from '../../ui/sheet';

const SUGGESTED_DAYS_TO_PAY = 14;

export function ChargeSheet({ tenancy, onClose }: { tenancy: Tenancy; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { createId, clock } = useServices();
  const [id] = useState(createId);
  const dueDate = addDays(getCalendarDate(clock.now(), tenancy.timeZone), SUGGESTED_DAYS_TO_PAY);
  const form = useSchemaForm(ChargeFields, { note: '', amount: null, dueDate });
  const { control } = form;
  const confirmDiscard = useConfirmDiscard(form.formState.isDirty);
  const addCharge = useCommand(
    (api, fields: ChargeFields) => api.tenancies.addCharge({ ...fields, id, tenancyId: tenancy.id }),
    { onSuccess: onClose },
  );
  return (
    <Sheet title={t('tenancies.charge.title')} onClose={() => confirmDiscard(onClose)}>
      <TextField control={control} name="note" label={t('tenancies.charge.note')} />
      <AmountField control={control} name="amount" label={t('tenancies.charge.amount')} currency={tenancy.currency} />
      <DateField control={control} name="dueDate" label={t('tenancies.charge.dueDate')} />
      <SubmitButton label={t('tenancies.charge.submit')} form={form} command={addCharge} />
    </Sheet>
  );
}
