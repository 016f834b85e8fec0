import type { ProfileFacts } from '../profiles/index.ts';
import type { Application, AttachedDocument } from './schemas.ts';

type Income = Pick<ProfileFacts, 'monthlyIncome' | 'incomeCurrency'>;

/** Returns null for an income in another currency, since amounts are never converted. */
export function getComparableIncome({ monthlyIncome, incomeCurrency }: Income, currency: string): number | null {
  return incomeCurrency === currency ? monthlyIncome : null;
}

/** Rounds down to one decimal, so that an income just under 3 times the rent does not show as 3. */
export function calculateIncomeMultiple(income: Income, listing: { rent: number; currency: string }): number | null {
  const comparableIncome = getComparableIncome(income, listing.currency);
  return comparableIncome === null ? null : Math.floor((10 * comparableIncome) / listing.rent) / 10;
}

/** Returns the income document of an applicant without an income, such as a grant notice or a guarantor's letter. */
export function findSupportDocument({ profileSnapshot, documents }: Application): AttachedDocument | undefined {
  return profileSnapshot?.monthlyIncome === 0 ? documents.find(({ category }) => category === 'income') : undefined;
}
