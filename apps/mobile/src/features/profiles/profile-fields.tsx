import { MAX_BIO_LENGTH, type ProfileFacts } from '@rental/domain/profiles';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../ui/form/amount-field';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { NumberField } from '../../ui/form/number-field';
import { TextField } from '../../ui/form/text-field';
import type { FormValues } from '../../ui/form/use-schema-form';
import { Section } from '../../ui/section';
import { CurrencyField } from '../cities/currency-field';
import { PhoneField } from './phone-field';
import { ReferencesSection } from './references-section';

const INITIAL_BIRTH_DATE = '1995-01-01';

/** The fields that the profile and the application form share. It reads its form from a `FormProvider`. */
export function ProfileFields({ isApplication = false }: { isApplication?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<FormValues<ProfileFacts>, unknown, ProfileFacts>();
  const currency = useWatch({ control, name: 'incomeCurrency' }) ?? '';
  const labels = t('profiles.fields', { returnObjects: true });
  const petOptions = [
    { value: false, label: t('common.no') },
    { value: true, label: t('common.yes') },
  ];

  return (
    <>
      <Section title={t('profiles.sections.personal')}>
        <TextField
          control={control}
          name="legalName"
          label={labels.legalName}
          hint={t('profiles.hints.legalName')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <DateField control={control} name="dob" label={labels.dob} initialDate={INITIAL_BIRTH_DATE} />
        <PhoneField control={control} name="phone" label={labels.phone} />
        <TextField
          control={control}
          name="currentAddress"
          label={labels.currentAddress}
          autoComplete="street-address"
          autoCapitalize="words"
        />
      </Section>
      <Section title={t('profiles.sections.income')}>
        <TextField
          control={control}
          name="employer"
          label={labels.employer}
          hint={t('profiles.hints.employer')}
          isOptional={isApplication}
        />
        <AmountField
          control={control}
          name="monthlyIncome"
          label={labels.monthlyIncome}
          hint={t('profiles.hints.monthlyIncome')}
          currency={currency}
        />
        <CurrencyField control={control} name="incomeCurrency" />
      </Section>
      <Section title={t('profiles.sections.household')}>
        <NumberField control={control} name="occupants" label={labels.occupants} hint={t('profiles.hints.occupants')} />
        <ChoiceField control={control} name="pets" label={labels.pets} options={petOptions} />
        <TextField
          control={control}
          name="bio"
          label={labels.bio}
          hint={t('profiles.hints.bio', { limit: MAX_BIO_LENGTH })}
          isOptional={isApplication}
          multiline
        />
      </Section>
      <ReferencesSection control={control} />
    </>
  );
}
