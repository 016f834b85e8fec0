import type pg from 'pg';
import { cityIds } from './factories/listings.ts';
import { buildProfileFacts } from './factories/profiles.ts';

export const LARGE_AGENCY_LISTING_COUNT = 1000;
const APPLICATIONS_PER_LISTING = 20;
const MESSAGES_PER_APPLICATION = 5;

// One row for each application. A renter's records in different tables share the renter's id.
// Half of the listings are let, and a tenth have a lease that waits for the owner's signature.
const CREATE_APPLICANTS = `
  CREATE TEMPORARY TABLE applicant ON COMMIT DROP AS
  SELECT gen_random_uuid() AS id, number, $1::uuid AS owner_id, md5($1::text || number % $2)::uuid AS listing_id,
    'Renter ' || number AS name, $3::timestamptz - number * interval '1 minute' AS applied_at, $4::jsonb AS facts,
    (date_trunc('month', $3::timestamptz) - interval '6 months')::date AS start_date, number < $2 AS is_first,
    CASE
      WHEN number < $2 AND number % 2 = 0 THEN 'leased'
      WHEN number < $2 AND number % 10 = 1 THEN 'offered'
      WHEN number % $2 % 2 = 0 THEN 'declined'
      ELSE 'submitted'
    END AS status
  FROM generate_series(0, $2::integer * ${APPLICATIONS_PER_LISTING} - 1) AS number
`;

const INSERT_APPLICATIONS = `
  INSERT INTO "user" (id, role, email, display_name, language, created_at)
  SELECT id, 'renter', id || '@example.com', name, 'en', applied_at FROM applicant;

  INSERT INTO listing (id, owner_id, status, title, description, city_id, district, address_line, rent, currency, deposit,
    fees, beds, baths, furnished, pets_allowed, available_from, amenities, building, photo_ids, published_at, updated_at)
  SELECT listing_id, owner_id, CASE status WHEN 'leased' THEN 'let' ELSE 'active' END, 'Flat ' || number,
    repeat('South-facing, with oak floors. ', 8) || 'No agency fee.', ${cityIds.lisbon}, 'Centre', 'Main Street ' || number,
    140000, 'EUR', 280000, '[]', 2, 1, false, true, start_date, '{balcony}',
    '{"yearBuilt": 1908, "floors": 5, "lift": false, "laundry": "none"}', '{}', applied_at, applied_at
  FROM applicant WHERE is_first;

  INSERT INTO listing_reader SELECT listing_id, id FROM applicant;

  INSERT INTO application (id, listing_id, renter_id, owner_id, status, renter_name, move_in, profile_snapshot, documents,
    decline_reason, submitted_at, closed_at, created_at, updated_at)
  SELECT id, listing_id, id, owner_id, status, name, start_date, facts,
    jsonb_build_array(jsonb_build_object('id', id, 'name', 'Passport', 'category', 'id')),
    CASE status WHEN 'declined' THEN 'listing_closed' END, applied_at,
    CASE WHEN status IN ('declined', 'leased') THEN applied_at END, applied_at, applied_at
  FROM applicant;

  INSERT INTO document (id, owner_id, category, name, mime, size_bytes, page_count, counts_toward_quota, created_at)
  SELECT id, id, 'id', 'Passport', 'image/jpeg', 1000000, 1, true, applied_at FROM applicant;

  INSERT INTO document_grant (document_id, reason, source_id, grantee_id, open_count, recent_openings, created_at)
  SELECT id, 'application', id, owner_id, 0, '{}', applied_at FROM applicant WHERE status <> 'declined';
`;

// A tenth of the tenants' threads are open issues.
const INSERT_MESSAGES = `
  INSERT INTO conversation (id, listing_id, renter_id, owner_id) SELECT id, listing_id, id, owner_id FROM applicant;

  UPDATE conversation SET issue_title = 'No hot water', issue_status = 'open', is_urgent = number % 40 = 0
  FROM applicant WHERE applicant.id = conversation.id AND status = 'leased' AND number % 20 = 0;

  INSERT INTO message (id, conversation_id, sequence, sender_id, text, sent_at, read_at)
  SELECT gen_random_uuid(), id, sequence, CASE sequence % 2 WHEN 1 THEN id ELSE owner_id END,
    'Could we arrange a viewing this week?', applied_at, applied_at
  FROM applicant, generate_series(1, ${MESSAGES_PER_APPLICATION}) AS sequence;

  INSERT INTO notification (id, user_id, type, subject, path, created_at, read_at)
  SELECT id, owner_id, 'message', name, '/applications/' || id, applied_at, applied_at FROM applicant;
`;

// Tenants have paid the first 7 of 12 months, except for a tenth of them, who have paid 4.
const INSERT_TENANCIES = `
  INSERT INTO lease (id, application_id, listing_id, renter_id, owner_id, status, renter_name, owner_name, address, time_zone,
    start_date, rent, currency, due_day, deposit, fees, additional_terms, locale, body, text_hash, sent_at)
  SELECT id, id, listing_id, id, owner_id, CASE status WHEN 'leased' THEN 'fully_signed' ELSE 'signed_by_renter' END, name,
    'Agency', 'Main Street ' || number, 'Europe/Lisbon', start_date, 140000, 'EUR', 1, 280000, '[]', '', 'en',
    repeat('The tenant pays the rent. ', 200), repeat('0', 64), applied_at
  FROM applicant WHERE status IN ('leased', 'offered');

  INSERT INTO tenancy (id, lease_id, listing_id, renter_id, owner_id, status, start_date)
  SELECT id, id, listing_id, id, owner_id, 'active', start_date FROM applicant WHERE status = 'leased';

  INSERT INTO tenancy_lease SELECT id, id FROM applicant WHERE status = 'leased';

  INSERT INTO payment (id, tenancy_id, lease_id, kind, amount, currency, due_date, period_start, period_end, is_cancelled,
    received_amount, balance, paid_at)
  SELECT gen_random_uuid(), id, id, 'rent', 140000, 'EUR', due_date, due_date, due_date + '1 month - 1 day', false,
    received_amount, 140000 - received_amount, CASE WHEN received_amount > 0 THEN due_date END
  FROM applicant, generate_series(0, 11) AS month, LATERAL (
    SELECT start_date + month * interval '1 month' AS due_date,
      CASE WHEN month < 4 OR (month < 7 AND number % 20 > 0) THEN 140000 ELSE 0 END AS received_amount
  ) AS period
  WHERE status = 'leased';
`;

const INSERT_SYNC_CHANGES = `
  WITH change (collection, record_id) AS (
    SELECT 'listings', listing_id FROM applicant WHERE is_first
    UNION ALL SELECT unnest(ARRAY['applications', 'conversations', 'notifications']), id FROM applicant
    UNION ALL SELECT 'messages', message.id FROM message JOIN applicant ON applicant.id = conversation_id
    UNION ALL SELECT 'leases', id FROM lease JOIN applicant USING (id)
    UNION ALL SELECT 'tenancies', id FROM tenancy JOIN applicant USING (id)
    UNION ALL SELECT 'payments', payment.id FROM payment JOIN applicant ON applicant.id = tenancy_id
  ), counter AS (
    INSERT INTO sync_counter SELECT $1, count(*) FROM change
    ON CONFLICT (user_id) DO UPDATE SET version = sync_counter.version + excluded.version
    RETURNING version
  )
  INSERT INTO sync_change SELECT $1, collection, record_id, version + 1 - row_number() OVER (ORDER BY record_id)
  FROM change, counter
`;

/** Gives a verified owner `listingCount` listings, each with 20 applications and 100 messages. Only the owner syncs them. */
export async function seedAgency(pool: pg.Pool, ownerId: string, listingCount: number, now: Date): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query(CREATE_APPLICANTS, [ownerId, listingCount, now.toISOString(), buildProfileFacts()]);
    await client.query(`ANALYZE applicant; ${INSERT_APPLICATIONS} ${INSERT_MESSAGES} ${INSERT_TENANCIES}`);
    await client.query(INSERT_SYNC_CHANGES, [ownerId]);
    await client.query('COMMIT');
  } finally {
    // Closing the connection rolls back a failed transaction.
    client.release(true);
  }
}
