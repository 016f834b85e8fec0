import { DepositFields } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { AmountField } from '../../../ui/form/amount-field';
import { DateField } from '../../../ui/form/date-field';
import { FormSheet } from '../../../ui/form/form-sheet';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { usePropertyDate } from '../use-property-date';
import type { DepositProps } from './deposit-props';

export function RecordDepositSheet({ deposit, tenancy, onClose }: DepositProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const texts = t('tenancies.deposit.record', { returnObjects: true });
  const today = usePropertyDate(tenancy);
  const { id, amount, heldAmount, receivedDate } = deposit;
  const form = useSchemaForm(
    DepositFields,
    heldAmount < amount ? { heldAmount: amount, receivedDate: today } : { heldAmount, receivedDate },
  );
  const command = useCommand((api, fields: DepositFields) => api.tenancies.recordDeposit({ ...fields, id }), {
    onSuccess: onClose,
  });
  return (
    <FormSheet title={texts.title} submitLabel={t('common.save')} form={form} command={command} onClose={onClose}>
      <AmountField
        control={form.control}
        name="heldAmount"
        label={texts.amount}
        hint={texts.hint}
        currency={tenancy.currency}
      />
      <DateField control={form.control} name="receivedDate" label={texts.date} />
    </FormSheet>
  );
}
