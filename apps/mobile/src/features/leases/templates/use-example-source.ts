import type { LeaseSource } from '@rental/domain/leases';
import { useTranslation } from 'react-i18next';

/** Returns the values with which the editor previews a template. */
export function useExampleSource(): LeaseSource {
  const { t } = useTranslation();
  const { monthlyFee, oneTimeFee, ...names } = t('leases.templates.example', { returnObjects: true });
  return {
    ...names,
    occupants: 2,
    startDate: '2030-03-01',
    endDate: '2031-02-28',
    rent: 125_050,
    currency: 'EUR',
    dueDay: 1,
    deposit: 250_000,
    fees: [
      { label: monthlyFee, amount: 9_000, frequency: 'monthly' },
      { label: oneTimeFee, amount: 2_500, frequency: 'one_time' },
    ],
    additionalTerms: '',
  };
}
