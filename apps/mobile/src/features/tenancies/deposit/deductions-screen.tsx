import { DeductionFields, MAX_DEDUCTION_COUNT, sumAmounts } from '@rental/domain/tenancies';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useRecord } from '../../../data/use-records';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { DetailRow } from '../../../ui/detail-row';
import { FallbackScreen } from '../../../ui/fallback-screen';
import { AmountField } from '../../../ui/form/amount-field';
import { SubmitButton } from '../../../ui/form/submit-button';
import { TextField } from '../../../ui/form/text-field';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { useSchemaForm, type FormControl } from '../../../ui/form/use-schema-form';
import { InlineButton } from '../../../ui/inline-button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import type { DepositProps } from './deposit-props';

function DeductionItems({ control, currency }: { control: FormControl<DeductionFields>; currency: string }): ReactNode {
  const { t } = useTranslation();
  const texts = t('tenancies.deductions.item', { returnObjects: true });
  const { fields, append, remove } = useFieldArray({ control, name: 'deductions' });
  return (
    <Column>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField control={control} name={`deductions.${index}.label`} label={texts.label} />
          <AmountField control={control} name={`deductions.${index}.amount`} label={texts.amount} currency={currency} />
          <InlineButton icon="trash-outline" text={t('common.remove')} onPress={() => remove(index)} />
        </Card>
      ))}
      {fields.length < MAX_DEDUCTION_COUNT && (
        <Button variant="secondary" icon="add" label={texts.add} onPress={() => append({ label: '', amount: null })} />
      )}
    </Column>
  );
}

function DeductionsForm({ deposit, tenancy: { currency, balance, renterName } }: DepositProps): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const owedAmount = Math.max(balance, 0);
  const form = useSchemaForm(DeductionFields, {
    deductions: deposit.deductions,
    arrearsDeduction: Math.min(owedAmount, deposit.response ? deposit.arrearsDeduction : deposit.heldAmount),
  });
  const { control } = form;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);
  const command = useCommand(
    (api, fields: DeductionFields) => api.tenancies.setDeductions({ ...fields, id: deposit.id }),
    {
      onSuccess() {
        allowLeaving();
        router.dismissTo(`/deposits/${deposit.id}`);
      },
    },
  );
  const [deductions, arrearsDeduction] = useWatch({ control, name: ['deductions', 'arrearsDeduction'] });
  // An amount that is empty or unreadable counts as zero.
  const enteredAmounts = [arrearsDeduction, ...deductions.map(({ amount }) => amount)].map((amount) => amount || 0);

  return (
    <Screen
      title={t('tenancies.deductions.title')}
      footer={
        <>
          <DetailRow
            isTotal
            label={t('tenancies.deductions.remainder')}
            value={formatMoney(deposit.heldAmount - sumAmounts(enteredAmounts), currency)}
          />
          <SubmitButton label={t('tenancies.deductions.submit')} form={form} command={command} />
        </>
      }
    >
      <Text color="neutral">{t('tenancies.deductions.explanation', { renterName })}</Text>
      {(owedAmount > 0 || arrearsDeduction !== 0) && (
        <AmountField
          control={control}
          name="arrearsDeduction"
          label={t('tenancies.deductions.arrears')}
          hint={t('tenancies.deductions.arrearsHint', { amount: formatMoney(owedAmount, currency) })}
          currency={currency}
        />
      )}
      <DeductionItems control={control} currency={currency} />
    </Screen>
  );
}

export function DeductionsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deposit = useRecord('deposits', id);
  const tenancy = useRecord('tenancies', id);
  return deposit && tenancy ? (
    <DeductionsForm deposit={deposit} tenancy={tenancy} />
  ) : (
    <FallbackScreen isMissing={deposit === null} />
  );
}
