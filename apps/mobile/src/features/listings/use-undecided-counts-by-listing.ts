import { useLocalQuery } from '../../data/use-records';

const CREATE_INDEX_STATEMENT = `
  CREATE INDEX IF NOT EXISTS applications_by_status_and_listing
  ON record (collection, data ->> '$.status', data ->> '$.listingId') WHERE collection = 'applications'`;

const SELECT_COUNTS_STATEMENT = `
  SELECT data ->> '$.listingId' AS listingId, count(*) AS applicantCount
  FROM record INDEXED BY applications_by_status_and_listing
  WHERE collection = 'applications' AND data ->> '$.status' = 'submitted'
  GROUP BY listingId`;

/** Counts the applications that wait for the owner's first decision, by listing id. Listings without any are left out. */
export function useUndecidedCountsByListing(): Record<string, number> | undefined {
  return useLocalQuery('applications', ['counts-by-listing'], async (database) => {
    await database.query(CREATE_INDEX_STATEMENT);
    const rows = await database.query<{ listingId: string; applicantCount: number }>(SELECT_COUNTS_STATEMENT);
    return Object.fromEntries(rows.map(({ listingId, applicantCount }) => [listingId, applicantCount]));
  });
}
