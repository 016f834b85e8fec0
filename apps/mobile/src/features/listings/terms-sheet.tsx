import { ListingFields, type Listing } from '@rental/domain/listings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useServices } from '../../data/use-runtime';
import { AmountField } from '../../ui/form/amount-field';
import { DateField } from '../../ui/form/date-field';
import { FormSheet } from '../../ui/form/form-sheet';
import { useSchemaForm } from '../../ui/form/use-schema-form';

const TermsFields = ListingFields.pick('rent', 'deposit', 'availableFrom');
type TermsFields = typeof TermsFields.infer;

interface TermsSheetProps {
  listing: Listing;
  /** The date that the form starts with. Null makes the owner choose one. */
  availableFrom: string | null;
  shouldPublish?: boolean;
  onClose(): void;
}

/** Edits the values that change from one letting to the next. */
export function TermsSheet({ listing, availableFrom, shouldPublish, onClose }: TermsSheetProps): ReactNode {
  const { id, rent, deposit, currency } = listing;
  const { t } = useTranslation();
  const { playSuccessHaptic } = useServices();
  const form = useSchemaForm(TermsFields, { rent, deposit, availableFrom });
  const { control } = form;
  const save = useCommand(
    async (api, terms: TermsFields) => {
      await api.listings.update({ ...listing, ...terms });
      if (shouldPublish) {
        await api.listings.publish({ id });
        playSuccessHaptic();
      }
    },
    { onSuccess: onClose },
  );

  return (
    <FormSheet
      title={t('listings.manage.terms')}
      submitLabel={t(shouldPublish ? 'listings.manage.publish' : 'common.save')}
      form={form}
      command={save}
      onClose={onClose}
    >
      <AmountField control={control} name="rent" label={t('listings.fields.rent')} currency={currency} />
      <AmountField control={control} name="deposit" label={t('listings.fields.deposit')} currency={currency} />
      <DateField control={control} name="availableFrom" label={t('listings.fields.availableFrom')} />
    </FormSheet>
  );
}
