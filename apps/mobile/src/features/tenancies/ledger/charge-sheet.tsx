import { ChargeFields, type Tenancy } from '@rental/domain/tenancies';
import { addDays } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useServices } from '../../../data/use-runtime';
import { AmountField } from '../../../ui/form/amount-field';
import { DateField } from '../../../ui/form/date-field';
import { FormSheet } from '../../../ui/form/form-sheet';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { usePropertyDate } from '../use-property-date';

const SUGGESTED_DAYS_TO_PAY = 14;

export function ChargeSheet({ tenancy, onClose }: { tenancy: Tenancy; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [id] = useState(useServices().createId);
  const dueDate = addDays(usePropertyDate(tenancy), SUGGESTED_DAYS_TO_PAY);
  const form = useSchemaForm(ChargeFields, { note: '', amount: null, dueDate });
  const { control } = form;
  const addCharge = useCommand(
    (api, fields: ChargeFields) => api.tenancies.addCharge({ ...fields, id, tenancyId: tenancy.id }),
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('tenancies.charge.title')}
      submitLabel={t('tenancies.charge.submit')}
      form={form}
      command={addCharge}
      onClose={onClose}
    >
      <TextField control={control} name="note" label={t('tenancies.charge.note')} />
      <AmountField control={control} name="amount" label={t('tenancies.charge.amount')} currency={tenancy.currency} />
      <DateField control={control} name="dueDate" label={t('tenancies.charge.dueDate')} />
    </FormSheet>
  );
}
