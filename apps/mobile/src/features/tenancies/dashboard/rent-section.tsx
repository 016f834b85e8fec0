import { addDays, addMonths, getCalendarDate, setDayOfMonth } from '@rental/domain/values';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../data/use-runtime';
import { useFormat } from '../../../i18n/use-format';
import { Card } from '../../../ui/card';
import { Figure } from '../../../ui/figure';
import { Section } from '../../../ui/section';
import { ChipGroup } from '../../../ui/toggle-chip';
import { useCurrentTime } from '../../../ui/use-current-time';
import { RentChart } from './rent-chart';
import { useRentTotals, type RentTotal } from './use-rent-totals';

/** The most bars that keep a 44-point target on a screen 320 points wide. */
const MONTH_COUNT = 5;

function getTotal(totals: RentTotal[], currency: string, month: string): RentTotal {
  const total = totals.find((candidate) => candidate.currency === currency && candidate.month === month);
  return total ?? { currency, month, expectedAmount: 0, collectedAmount: 0 };
}

export function RentSection(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const currentMonth = setDayOfMonth(getCalendarDate(useCurrentTime(), useServices().locale.timeZone), 1);
  const firstMonth = addMonths(currentMonth, 1 - MONTH_COUNT);
  const totals = useRentTotals(firstMonth, addDays(addMonths(currentMonth, 1), -1)) ?? [];
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const [selectedMonth = currentMonth, setSelectedMonth] = useState<string>();

  const currencies = [...new Set(totals.map((total) => total.currency))];
  const currency = currencies.find((code) => code === selectedCurrency) ?? currencies[0];
  if (!currency) {
    return null;
  }
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => addMonths(firstMonth, index));
  const { collectedAmount, expectedAmount } = getTotal(totals, currency, selectedMonth);
  return (
    <Section title={t('tenancies.rent.title')}>
      {currencies.length > 1 && (
        <ChipGroup
          label={t('tenancies.rent.currency')}
          options={currencies.map((code) => ({ value: code, label: code }))}
          value={currency}
          onChange={setSelectedCurrency}
        />
      )}
      <Card>
        <Figure
          label={t('tenancies.rent.collected', { month: formatDate(selectedMonth, { month: 'long' }) })}
          value={formatMoney(collectedAmount, currency)}
          caption={t('tenancies.rent.expected', { amount: formatMoney(expectedAmount, currency) })}
        />
        <RentChart
          totals={months.map((month) => getTotal(totals, currency, month))}
          selectedMonth={selectedMonth}
          onSelect={setSelectedMonth}
        />
      </Card>
    </Section>
  );
}
