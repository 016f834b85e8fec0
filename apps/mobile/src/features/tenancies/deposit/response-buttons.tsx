import { DisputeFields, sumDeductions, type Deposit } from '@rental/domain/tenancies';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFormat } from '../../../i18n/use-format';
import { Button } from '../../../ui/button';
import { ButtonRow } from '../../../ui/button-row';
import { ErrorBanner } from '../../../ui/error-banner';
import { FormSheet } from '../../../ui/form/form-sheet';
import { TextField } from '../../../ui/form/text-field';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { useConfirm } from '../../../ui/use-confirm';
import type { DepositProps } from './deposit-props';

function DisputeSheet({ deposit, onClose }: { deposit: Deposit; onClose(): void }): ReactNode {
  const { id } = deposit;
  // The dispute is about the deductions that were shown when the sheet opened.
  const [revision] = useState(deposit.revision);
  const { t } = useTranslation();
  const form = useSchemaForm(DisputeFields, { reason: deposit.disputeReason ?? '' });
  const dispute = useCommand(
    (api, { reason }: DisputeFields) => api.tenancies.disputeDeductions({ id, revision, reason }),
    { onSuccess: onClose },
  );
  return (
    <FormSheet
      title={t('tenancies.dispute.title')}
      submitLabel={t('tenancies.dispute.submit')}
      form={form}
      command={dispute}
      onClose={onClose}
    >
      <TextField control={form.control} name="reason" label={t('tenancies.dispute.reason')} multiline />
    </FormSheet>
  );
}

export function ResponseButtons({ deposit, tenancy }: DepositProps): ReactNode {
  const { id, revision } = deposit;
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const confirmAction = useConfirm();
  const [isDisputing, setIsDisputing] = useState(false);
  const acceptance = useCommand((api, shownRevision: number) =>
    api.tenancies.acceptDeductions({ id, revision: shownRevision }),
  );
  const amount = formatMoney(sumDeductions(deposit), tenancy.currency);
  const question = t('tenancies.deductions.acceptance', { returnObjects: true, amount });
  return (
    <>
      <ErrorBanner error={acceptance.error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(deposit.response === 'disputed' ? 'tenancies.dispute.edit' : 'tenancies.dispute.open')}
          onPress={() => setIsDisputing(true)}
        />
        <Button
          label={question.confirmLabel}
          isBusy={acceptance.isRunning}
          onPress={() => confirmAction(question, () => acceptance.run(revision))}
        />
      </ButtonRow>
      {isDisputing && <DisputeSheet deposit={deposit} onClose={() => setIsDisputing(false)} />}
    </>
  );
}
