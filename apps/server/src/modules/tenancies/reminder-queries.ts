import type { Tenancy } from '@rental/domain/tenancies';
import { sql } from 'kysely';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import type { Schema } from '../../infrastructure/database/schema.ts';

const FIRST_DAYTIME_HOUR = 9;
const LAST_DAYTIME_HOUR = 19;

type Reminder = Pick<Tenancy, 'id' | 'renterId' | 'ownerId' | 'address'> & Pick<Schema['paymentReminder'], 'type'>;

/**
 * Marks as sent the reminders whose day it is at the property, if it is daytime there. Returns one row for each
 * tenancy and type, so that payments that share a due date share a reminder.
 */
export async function claimDueReminders(transaction: Transaction, now: string): Promise<Reminder[]> {
  const { rows } = await sql<Reminder>`
    WITH rule (type, days_until_due) AS (
      VALUES ('payment_due_soon', 3), ('payment_overdue', -1)
    ), candidate AS (
      SELECT payment.id AS payment_id, rule.type, tenancy.id, tenancy.renter_id, tenancy.owner_id, lease.address
      FROM payment
      JOIN tenancy ON tenancy.id = payment.tenancy_id
      JOIN lease ON lease.id = tenancy.lease_id
      CROSS JOIN timezone(lease.time_zone, ${now}::timestamptz) AS local_time
      JOIN rule ON rule.days_until_due = payment.due_date - local_time::date
      WHERE payment.balance > 0
        AND tenancy.closed_date IS NULL
        AND extract(hour FROM local_time) BETWEEN ${FIRST_DAYTIME_HOUR} AND ${LAST_DAYTIME_HOUR}
        -- A local date is within one day of UTC's, so this range only lets the query use the index.
        AND payment.due_date BETWEEN ${now}::date - 2 AND ${now}::date + 4
    ), claimed AS (
      INSERT INTO payment_reminder SELECT payment_id, type FROM candidate ON CONFLICT DO NOTHING RETURNING *
    )
    SELECT DISTINCT type, id, renter_id, owner_id, address FROM claimed JOIN candidate USING (payment_id, type)
  `.execute(transaction);
  return rows;
}
