import { createTenancySchedule, getMaxMoveOutDate, MoveOutFields, type Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../../data/use-command';
import { useFormat } from '../../../i18n/use-format';
import { Banner } from '../../../ui/banner';
import { DestructiveButton } from '../../../ui/destructive-action';
import { DateField } from '../../../ui/form/date-field';
import { FormSheet } from '../../../ui/form/form-sheet';
import { useSchemaForm } from '../../../ui/form/use-schema-form';
import { Text } from '../../../ui/text';
import { useIsOwner } from '../../leases/use-party';
import { useTenancyLeases } from '../../leases/use-tenancy-leases';
import { usePropertyDate } from '../use-property-date';

interface MoveOutSheetProps {
  tenancy: Tenancy;
  onClose(): void;
}

function LastRentPreview({ tenancy, moveOutDate }: { tenancy: Tenancy; moveOutDate: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const today = usePropertyDate(tenancy);
  const leases = useTenancyLeases(tenancy).filter(({ status }) => status === 'fully_signed');
  const latestLease = leases.at(-1);
  const isWithinLease = latestLease && moveOutDate <= getMaxMoveOutDate(latestLease, today);
  const lastRent = isWithinLease && createTenancySchedule({ leases, moveOutDate, today }).at(-1);

  if (!lastRent) {
    return null;
  }
  const message = t('tenancies.moveOut.lastRent', {
    amount: formatMoney(lastRent.amount, tenancy.currency),
    start: formatDate(lastRent.periodStart),
    end: formatDate(lastRent.periodEnd),
  });
  return <Banner tone="neutral" message={message} />;
}

function CancelMoveOutButton({ tenancy, onClose }: MoveOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const question = t('tenancies.moveOut.cancellation', { returnObjects: true });
  const cancellation = useCommand((api) => api.tenancies.recordMoveOut({ id: tenancy.id, moveOutDate: null }), {
    onSuccess: onClose,
  });
  return <DestructiveButton question={question} command={cancellation} />;
}

/** The owner records or corrects the date. The renter asks for one. */
export function MoveOutSheet({ tenancy, onClose }: MoveOutSheetProps): ReactNode {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const texts = t(isOwner ? 'tenancies.moveOut.record' : 'tenancies.moveOut.request', { returnObjects: true });
  const form = useSchemaForm(MoveOutFields, { moveOutDate: tenancy.requestedMoveOutDate ?? tenancy.moveOutDate });
  const moveOutDate = useWatch({ control: form.control, name: 'moveOutDate' });
  const command = useCommand(
    ({ tenancies }, fields: MoveOutFields) => {
      const input = { ...fields, id: tenancy.id };
      return isOwner ? tenancies.recordMoveOut(input) : tenancies.requestMoveOut(input);
    },
    { onSuccess: onClose },
  );
  return (
    <FormSheet title={texts.title} submitLabel={texts.submit} form={form} command={command} onClose={onClose}>
      <Text color="neutral">{texts.explanation}</Text>
      <DateField control={form.control} name="moveOutDate" label={t('tenancies.moveOut.date')} />
      {moveOutDate !== null && <LastRentPreview tenancy={tenancy} moveOutDate={moveOutDate} />}
      {isOwner && tenancy.moveOutDate !== null && <CancelMoveOutButton tenancy={tenancy} onClose={onClose} />}
    </FormSheet>
  );
}
