import type { PreferenceFields } from '@rental/domain/matches';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/connection.ts';
import { MATCH_CONDITION } from './match-condition.ts';

export interface AddedListings {
  listingCount: number;
  minRent: number;
  medianRent: number;
  earliestDate: string;
}

/** Summarizes the listings that match `fields` but not the user's stored preference. Returns undefined if none does. */
export async function summarizeAddedListings(
  database: Database,
  userId: string,
  fields: PreferenceFields,
): Promise<AddedListings | undefined> {
  const { rows } = await sql<AddedListings>`
    SELECT count(*) AS listing_count, min(rent) AS min_rent, min(available_from) AS earliest_date,
      percentile_disc(0.5) WITHIN GROUP (ORDER BY rent) AS median_rent
    FROM listing, (
      SELECT ${fields.cityId}::integer AS city_id, ${fields.currency} AS currency, ${fields.maxRent}::bigint AS max_rent,
        ${fields.minBeds}::smallint AS min_beds, ${fields.moveIn}::date AS move_in, ${fields.pets}::boolean AS pets,
        ${fields.furnished} AS furnished
    ) AS preference
    WHERE ${sql.raw(MATCH_CONDITION)}
      AND NOT EXISTS (SELECT FROM search_preference AS preference WHERE preference.id = ${userId} AND ${sql.raw(MATCH_CONDITION)})
      AND listing.id NOT IN (SELECT listing_id FROM listing_mark WHERE user_id = ${userId} AND kind = 'hidden')
    HAVING count(*) > 0
  `.execute(database);
  return rows[0];
}
