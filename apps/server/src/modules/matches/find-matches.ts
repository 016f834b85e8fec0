import type { ListingSummary } from '@rental/domain/listings';
import { MAX_DAYS_AFTER_MOVE_IN, type MatchPage } from '@rental/domain/matches';
import type { UserContext } from '../../infrastructure/context.ts';
import { LISTING_SUMMARY_COLUMNS } from '../listings/preview-queries.ts';
import { FEATURE_CONDITION, MARKET_CONDITION, MATCH_CONDITION } from './match-condition.ts';

/*
 * score = 100 - 40 * rent / maxRent - 2 * |days| = 100 - 2 * (20 * rent + |days| * maxRent) / maxRent
 *
 * So descending score is ascending `20 * rent + |days| * maxRent`. That integer is the sort key, and the score
 * reaches 0 at a key of `50 * maxRent`. Listings that score 0 go cheapest first: their key is `50 * maxRent + rent`.
 * Within one date, key order is rent order, so the query reads only the cheapest few listings of each date.
 *
 * $1 is the renter's id. $2 and $3 are the sort key and id of the last listing on the previous page.
 */

const PAGE_SIZE = 20;
// The extra row shows whether another page follows.
const ROW_LIMIT = PAGE_SIZE + 1;
const START_CURSOR = '0:00000000-0000-0000-0000-000000000000';

// Days count from move-in. A listing that is available 50 or more days earlier scores 0.
const SCORED_DAYS = `generate_series(-49, ${MAX_DAYS_AFTER_MOVE_IN})`;
// The sample's days and sizes affect only speed.
const SAMPLE_DAYS = 'unnest(ARRAY[0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6, -6, 7, -7, 8, -8, 9, -9])';
const SAMPLE_ROW_LIMIT = 2 * ROW_LIMIT;
const SAMPLE_ROW_LIMIT_PER_DATE = 8;

/** Selects, for each of `days`, up to `rowLimit` listings that follow the cursor and have a key of at most `maxKey`. */
function selectCheapestPerDate(days: string, rowLimit: number, maxKey: string): string {
  return `
    SELECT candidate.*
    FROM preference,
      ${days} AS day,
      LATERAL (SELECT abs(day) * max_rent AS date_key) AS day_key,
      LATERAL (
        SELECT listing.id, 20 * rent + date_key AS sort_key
        FROM listing
        WHERE ${FEATURE_CONDITION}
          AND available_from = move_in + day
          AND rent >= greatest(min_rent, ($2 - date_key) / 20)
          AND rent <= least(max_rent, (${maxKey} - date_key) / 20)
          AND (20 * rent + date_key, listing.id) > ($2, $3)
          AND listing.id <> ALL (hidden_ids)
        ORDER BY rent, listing.id
        LIMIT ${rowLimit}
      ) AS candidate
    WHERE 20 * min_rent + date_key <= ${maxKey}
  `;
}

const MATCHES_QUERY = `
  WITH preference AS (
    SELECT *,
      50 * max_rent AS zero_score_key,
      ARRAY(SELECT listing_id FROM listing_mark WHERE user_id = $1 AND kind = 'hidden') AS hidden_ids,
      -- Scans start at this rent, and so skip the cheaper listings that all have too few bedrooms.
      (
        SELECT min((SELECT min(rent) FROM listing WHERE ${MARKET_CONDITION} AND beds = bed_count))
        FROM generate_series(min_beds::integer, (SELECT max(beds) FROM listing WHERE ${MARKET_CONDITION})) AS bed_count
      ) AS min_rent
    FROM search_preference AS preference
    WHERE id = $1
      AND move_in + ${MAX_DAYS_AFTER_MOVE_IN} >= (
        SELECT min(available_from) FROM listing WHERE status = 'active' AND listing.city_id = preference.city_id
      )
  ),
  sample AS (
    ${selectCheapestPerDate(SAMPLE_DAYS, SAMPLE_ROW_LIMIT_PER_DATE, 'zero_score_key - 1')}
    LIMIT ${SAMPLE_ROW_LIMIT}
  ),
  -- If the sample fills a page, no listing of the real page has a larger key than that page's last.
  bound AS (SELECT sort_key FROM sample ORDER BY sort_key OFFSET ${PAGE_SIZE} LIMIT 1),
  positive_score AS (
    ${selectCheapestPerDate(SCORED_DAYS, ROW_LIMIT, 'coalesce((TABLE bound), zero_score_key - 1)')}
    ORDER BY sort_key, candidate.id
    LIMIT ${ROW_LIMIT}
  ),
  zero_score AS (
    SELECT candidate.*
    FROM preference, LATERAL (
      SELECT listing.id, zero_score_key + rent AS sort_key
      FROM listing
      WHERE ${MATCH_CONDITION}
        AND 20 * rent + abs(available_from - move_in) * max_rent >= zero_score_key
        AND rent >= min_rent
        AND rent >= $2 - zero_score_key
        AND (zero_score_key + rent, listing.id) > ($2, $3)
        AND listing.id <> ALL (hidden_ids)
      ORDER BY rent, listing.id
      LIMIT ${ROW_LIMIT}
    ) AS candidate
    WHERE (SELECT count(*) FROM positive_score) < ${ROW_LIMIT}
  )
  SELECT sort_key AS "sortKey", ${LISTING_SUMMARY_COLUMNS}
  FROM (TABLE positive_score UNION ALL TABLE zero_score ORDER BY sort_key, id LIMIT ${ROW_LIMIT}) AS page,
    -- LIMIT keeps this a lookup by primary key, whatever the planner estimates.
    LATERAL (SELECT * FROM listing WHERE listing.id = page.id LIMIT 1) AS listing,
    city
  WHERE city.id = (SELECT city_id FROM preference)
  ORDER BY sort_key, page.id
`;

export async function findMatches(context: UserContext, cursor = START_CURSOR): Promise<MatchPage> {
  // Kysely cannot name a statement. With a name, PostgreSQL plans this one once per connection.
  const { rows } = await context.pool.query<ListingSummary & { sortKey: number }>({
    name: 'find-matches',
    text: MATCHES_QUERY,
    values: [context.user.id, ...cursor.split(':')],
  });
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    listings: rows.slice(0, PAGE_SIZE),
    nextCursor: lastRow ? `${lastRow.sortKey}:${lastRow.id}` : null,
  };
}
