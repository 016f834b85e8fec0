import { calculateIncomeMultiple, type Application } from '@rental/domain/applications';
import type { Listing } from '@rental/domain/listings';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/use-format';

/** Returns the income as a multiple of the rent or, if it is in another currency, as an amount. */
export function useIncomeText({ profileSnapshot }: Application, listing: Listing): string | undefined {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormat();
  if (!profileSnapshot) {
    return undefined;
  }
  if (profileSnapshot.monthlyIncome === 0) {
    return t('applications.review.noIncome');
  }
  const multiple = calculateIncomeMultiple(profileSnapshot, listing);
  return multiple === null
    ? formatMoney(profileSnapshot.monthlyIncome, profileSnapshot.incomeCurrency)
    : t('applications.review.incomeMultiple', { multiple: formatNumber(multiple) });
}
