import type { ApiClient } from '@rental/contract';
import { EntryFields, type Payment, type Tenancy } from '@rental/domain/tenancies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useServices } from '../../../data/use-runtime';
import { Button } from '../../../ui/button';
import { AmountField } from '../../../ui/form/amount-field';
import { DateField } from '../../../ui/form/date-field';
import { FormSheet } from '../../../ui/form/form-sheet';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Text } from '../../../ui/text';
import { usePropertyDate } from '../use-property-date';
import { usePaymentTitle } from './use-payment-title';

interface EntryProps {
  kind: 'received' | 'refund';
  tenancy: Tenancy;
  description: string;
  suggestedAmount: number;
  saveEntry(api: ApiClient, entry: EntryFields & { id: string }): Promise<unknown>;
}

function EntrySheet(props: EntryProps & { onClose(): void }): ReactNode {
  const { kind, tenancy, description, suggestedAmount, saveEntry, onClose } = props;
  const { t } = useTranslation();
  const texts = t(`tenancies.entryForm.${kind}`, { returnObjects: true });
  const { createId, playSuccessHaptic } = useServices();
  const [id] = useState(createId);
  const form = useSchemaForm(EntryFields, {
    amount: suggestedAmount,
    receivedDate: usePropertyDate(tenancy),
    note: '',
  });
  const { control } = form;
  const command = useCommand((api, fields: EntryFields) => saveEntry(api, { ...fields, id }), {
    onSuccess() {
      playSuccessHaptic();
      onClose();
    },
  });
  return (
    <FormSheet title={texts.title} submitLabel={texts.submit} form={form} command={command} onClose={onClose}>
      <Text color="neutral">{description}</Text>
      <AmountField control={control} name="amount" label={texts.amount} hint={texts.hint} currency={tenancy.currency} />
      <DateField control={control} name="receivedDate" label={texts.date} />
      <TextField control={control} name="note" label={t('tenancies.entryForm.note')} isOptional />
    </FormSheet>
  );
}

function EntryButton(props: EntryProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={t(`tenancies.entryForm.${props.kind}.title`)} onPress={() => setIsOpen(true)} />
      {isOpen && <EntrySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function RecordPaymentButton({ tenancy, payment }: { tenancy: Tenancy; payment: Payment }): ReactNode {
  return (
    <EntryButton
      kind="received"
      tenancy={tenancy}
      description={usePaymentTitle(payment)}
      suggestedAmount={payment.balance}
      saveEntry={(api, entry) => api.tenancies.recordAmount({ ...entry, paymentId: payment.id })}
    />
  );
}

export function RecordRefundButton({ tenancy }: { tenancy: Tenancy }): ReactNode {
  const { t } = useTranslation();
  return (
    <EntryButton
      kind="refund"
      tenancy={tenancy}
      description={t('tenancies.entryForm.refundDescription', { renterName: tenancy.renterName })}
      suggestedAmount={-tenancy.balance}
      saveEntry={(api, entry) => api.tenancies.recordRefund({ ...entry, tenancyId: tenancy.id })}
    />
  );
}
