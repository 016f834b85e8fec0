import { MAX_FEE_COUNT, type ListingFields } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { AmountField } from '../../../ui/form/amount-field';
import { ChoiceField } from '../../../ui/form/choice-field';
import { DateField } from '../../../ui/form/date-field';
import { TextField } from '../../../ui/form/text-field';
import type { FormControl } from '../../../ui/form/use-schema-form';
import { InlineButton } from '../../../ui/inline-button';
import { Column } from '../../../ui/layout';
import { CurrencyField } from '../../cities/currency-field';
import type { ListingEditor } from './use-listing-editor';

function FeesField({ control, currency }: { control: FormControl<ListingFields>; currency: string }): ReactNode {
  const { t } = useTranslation();
  const fees = useFieldArray({ control, name: 'fees' });
  const frequencyOptions = [
    { value: 'monthly', label: t('listings.fees.monthly') },
    { value: 'one_time', label: t('listings.fees.one_time') },
  ];

  return (
    <Column>
      {fees.fields.map(({ id }, index) => (
        <Card key={id}>
          <TextField control={control} name={`fees.${index}.label`} label={t('listings.fees.label')} />
          <AmountField
            control={control}
            name={`fees.${index}.amount`}
            label={t('listings.fees.amount')}
            currency={currency}
          />
          <ChoiceField
            control={control}
            name={`fees.${index}.frequency`}
            label={t('listings.fees.frequency')}
            options={frequencyOptions}
          />
          <InlineButton icon="trash-outline" text={t('listings.fees.remove')} onPress={() => fees.remove(index)} />
        </Card>
      ))}
      {fees.fields.length < MAX_FEE_COUNT && (
        <Button
          variant="secondary"
          icon="add"
          label={t('listings.fees.add')}
          onPress={() => fees.append({ label: '', amount: null, frequency: 'monthly' })}
        />
      )}
    </Column>
  );
}

export function CostsStep({ form: { control } }: ListingEditor): ReactNode {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' }) ?? '';

  return (
    <>
      <Column gap="lg">
        <CurrencyField control={control} name="currency" />
        <AmountField control={control} name="rent" label={t('listings.fields.rent')} currency={currency} />
        <AmountField
          control={control}
          name="deposit"
          label={t('listings.fields.deposit')}
          hint={t('listings.fields.depositHint')}
          currency={currency}
        />
        <DateField control={control} name="availableFrom" label={t('listings.fields.availableFrom')} />
      </Column>
      <FeesField control={control} currency={currency} />
    </>
  );
}
