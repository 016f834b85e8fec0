import { MIN_COMPLETENESS_TO_APPLY, REQUIRED_DOCUMENT_CATEGORIES } from '@rental/domain/applications';
import type { RenterSummary } from '@rental/domain/invitations';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import { MATCH_CONDITION } from '../matches/match-condition.ts';

const MAX_SUMMARY_COUNT = 50;

/** The opted-in renters whom the listing matches, except those who are suspended, hid it, or are known to its owner. */
function selectCandidates(listingId: string): RawBuilder<unknown> {
  return sql`(
    SELECT md5(summary_salt::text || listing.id)::uuid AS id, preference.id AS renter_id, move_in, pets,
      abs(move_in - available_from) AS day_count,
      EXISTS (SELECT FROM invitation WHERE listing_id = ${listingId} AND renter_id = preference.id) AS is_invited
    FROM listing, search_preference AS preference
    WHERE listing.id = ${listingId}
      AND is_discoverable AND is_searching
      AND NOT EXISTS (SELECT FROM "user" WHERE "user".id = preference.id AND suspended_at IS NOT NULL)
      AND ${sql.raw(MATCH_CONDITION)}
      AND NOT EXISTS (SELECT FROM listing_mark WHERE listing_id = ${listingId} AND user_id = preference.id AND kind = 'hidden')
      AND NOT EXISTS (SELECT FROM conversation WHERE listing_id = ${listingId} AND renter_id = preference.id)
  ) AS candidate`;
}

/** Those not yet invited come first, and among them those who want to move in closest to the listing's date. */
export async function findRenterSummaries(database: Database, listingId: string): Promise<RenterSummary[]> {
  const { rows } = await sql<RenterSummary>`
    SELECT page.id, move_in, page.pets, is_invited, occupants,
      coalesce(completeness, 0) >= ${MIN_COMPLETENESS_TO_APPLY}
        AND ARRAY(SELECT category FROM document WHERE owner_id = renter_id) @> ${REQUIRED_DOCUMENT_CATEGORIES}
        AS is_ready_to_apply
    FROM (SELECT * FROM ${selectCandidates(listingId)} ORDER BY is_invited, day_count, id LIMIT ${MAX_SUMMARY_COUNT}) AS page
    LEFT JOIN profile ON profile.id = renter_id
    ORDER BY is_invited, day_count, page.id
  `.execute(database);
  return rows;
}

export async function findCandidateRenterId(
  database: Database,
  listingId: string,
  summaryId: string,
): Promise<string | undefined> {
  const query = sql<{ renterId: string }>`
    SELECT id AS renter_id FROM search_preference
    WHERE id = (SELECT renter_id FROM ${selectCandidates(listingId)} WHERE id = ${summaryId})
    -- Waits for an account deletion, which would otherwise miss the invitation.
    FOR KEY SHARE
  `;
  return (await query.execute(database)).rows[0]?.renterId;
}
