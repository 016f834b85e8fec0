import { calculateDepositDue, calculateReturnAmount, type Deposit, type Tenancy } from '@rental/domain/tenancies';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';
import type { Tone } from '../../../ui/tokens';

const responseTones = { pending: 'warning', accepted: 'accent', disputed: 'danger' } as const;

interface DepositSummary {
  label: string;
  amountText: string;
  isDue: boolean;
  /** Null while nothing is deducted. */
  responseChip: { label: string; tone: Tone } | null;
}

/** Returns the figure that matters now: what is still due, then what is held, and last what was returned. */
export function useDepositSummary(deposit: Deposit, tenancy: Tenancy): DepositSummary {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { response } = deposit;
  const amounts = {
    due: calculateDepositDue(deposit, tenancy),
    held: deposit.heldAmount,
    returned: calculateReturnAmount(deposit),
  };
  const isDue = amounts.due > 0;
  const receivedStage = deposit.status === 'returned' ? 'returned' : 'held';
  const stage = isDue ? 'due' : receivedStage;
  return {
    label: t(`tenancies.deposit.stages.${stage}`),
    amountText: formatMoney(amounts[stage], tenancy.currency),
    isDue,
    responseChip: response && { label: t(`tenancies.deposit.responses.${response}`), tone: responseTones[response] },
  };
}
