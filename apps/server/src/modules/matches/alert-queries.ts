import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { MATCH_CONDITION } from './match-condition.ts';

interface PendingAlerts {
  userId: string;
  /** Those of the user's pending listings that are still active. */
  listings: { id: string; title: string }[];
}

/** Adds an alert for each renter whom the listing matches and whose budget is below `previousRent`, if that is given. */
export async function insertAlerts(transaction: Transaction, listingId: string, previousRent?: number): Promise<void> {
  const wasOverBudget = previousRent === undefined ? sql`true` : sql`max_rent < ${previousRent}`;
  await sql`
    INSERT INTO listing_alert (user_id, listing_id)
    SELECT preference.id, listing.id
    FROM listing, search_preference AS preference
    WHERE listing.id = ${listingId}
      AND is_searching
      AND ${sql.raw(MATCH_CONDITION)}
      AND ${wasOverBudget}
      AND NOT EXISTS (SELECT FROM listing_mark WHERE user_id = preference.id AND listing_id = listing.id AND kind = 'hidden')
    ORDER BY preference.id
    -- Waits for an account deletion, which would otherwise miss the new row.
    FOR KEY SHARE OF preference
    ON CONFLICT DO NOTHING
  `.execute(transaction);
}

/** Marks all pending alerts of up to `maxUserCount` users as sent, and returns them. */
export async function claimPendingAlerts(transaction: Transaction, maxUserCount: number): Promise<PendingAlerts[]> {
  const { rows } = await sql<PendingAlerts>`
    WITH alert AS (
      UPDATE listing_alert SET is_sent = true
      WHERE NOT is_sent AND user_id = ANY (ARRAY(
        SELECT DISTINCT user_id FROM listing_alert WHERE NOT is_sent ORDER BY user_id LIMIT ${maxUserCount}
      ))
      RETURNING user_id, listing_id
    )
    SELECT user_id,
      coalesce(json_agg(json_build_object('id', id, 'title', title) ORDER BY title) FILTER (WHERE status = 'active'), '[]') AS listings
    -- LIMIT forces a lookup by key. For a join, PostgreSQL can overestimate the alerts and scan every listing.
    FROM alert, LATERAL (SELECT id, title, status FROM listing WHERE id = alert.listing_id LIMIT 1) AS listing
    GROUP BY user_id
  `.execute(transaction);
  return rows;
}
