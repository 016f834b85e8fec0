import { calculateReturnAmount, canRespondToDeductions, DepositReturnFields } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';
import { Figure } from '../../../ui/figure';
import { DateField } from '../../../ui/form/date-field';
import { FormSheet } from '../../../ui/form/form-sheet';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { usePropertyDate } from '../use-property-date';
import type { DepositProps } from './deposit-props';

export function ReturnDepositSheet({ deposit, tenancy, onClose }: DepositProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const texts = t('tenancies.deposit.return', { returnObjects: true });
  const { formatMoney } = useFormat();
  const unpaidAmount = tenancy.balance - deposit.arrearsDeduction;
  const form = useSchemaForm(DepositReturnFields, { returnedDate: usePropertyDate(tenancy) });
  const command = useCommand(
    (api, fields: DepositReturnFields) => api.tenancies.returnDeposit({ ...fields, id: deposit.id }),
    { onSuccess: onClose },
  );
  return (
    <FormSheet title={texts.title} submitLabel={texts.submit} form={form} command={command} onClose={onClose}>
      <Figure
        label={t('tenancies.deductions.remainder')}
        value={formatMoney(calculateReturnAmount(deposit), tenancy.currency)}
        caption={texts.caption}
      />
      {unpaidAmount > 0 && (
        <Banner
          tone="warning"
          icon="wallet-outline"
          message={t('tenancies.deposit.stillUnpaid', { amount: formatMoney(unpaidAmount, tenancy.currency) })}
        />
      )}
      {canRespondToDeductions(deposit) && <Banner tone="warning" message={texts.unaccepted} />}
      <DateField control={form.control} name="returnedDate" label={texts.date} />
    </FormSheet>
  );
}
