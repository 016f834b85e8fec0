import { useLocalQuery } from '../../../data/use-records';

export interface RentTotal {
  currency: string;
  /** The first day of the month in which the rent is due. */
  month: string;
  expectedAmount: number;
  collectedAmount: number;
}

const CREATE_INDEX_STATEMENT = `
  CREATE INDEX IF NOT EXISTS payments_by_dueDate
  ON record (collection, data ->> '$.dueDate') WHERE collection = 'payments'`;

const SELECT_TOTALS_STATEMENT = `
  SELECT
    data ->> '$.currency' AS currency,
    date(data ->> '$.dueDate', 'start of month') AS month,
    sum(data ->> '$.amount') AS expectedAmount,
    sum((data ->> '$.amount') - max(data ->> '$.balance', 0)) AS collectedAmount
  FROM record INDEXED BY payments_by_dueDate
  WHERE collection = 'payments' AND data ->> '$.dueDate' BETWEEN ? AND ?
    AND data ->> '$.kind' = 'rent' AND NOT data ->> '$.isCancelled'
  GROUP BY currency, month
  ORDER BY currency, month`;

/** Sums the rent that is due between the two dates in SQLite, and returns one row for each currency and month. */
export function useRentTotals(startDate: string, endDate: string): RentTotal[] | undefined {
  return useLocalQuery('payments', ['rent-totals', startDate, endDate], async (database) => {
    await database.query(CREATE_INDEX_STATEMENT);
    return database.query<RentTotal>(SELECT_TOTALS_STATEMENT, [startDate, endDate]);
  });
}
