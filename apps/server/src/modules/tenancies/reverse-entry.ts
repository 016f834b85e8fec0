import { randomUUID } from 'node:crypto';
import { canReverseEntry } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { appendLedgerEntries } from './append-ledger-entries.ts';
import { getPartyLedgerEntry } from './ledger-queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { createPartyChange, lockPartyTenancy } from './queries.ts';

/** Appends the opposite amount, dated today. The original entry stays in the ledger. */
export function reverseEntry(context: UserContext, entryId: string): Promise<void> {
  const { clock, user } = context;
  return context.database.transaction().execute(async (transaction) => {
    const { tenancyId, paymentId, amount } = await getPartyLedgerEntry(transaction, entryId, user.id);
    const tenancy = await lockPartyTenancy(transaction, tenancyId, user.id);
    const entry = await getPartyLedgerEntry(transaction, entryId, user.id);
    if (entry.isReversed) {
      return;
    }
    if (!canReverseEntry(entry)) {
      throw new ApiError('INVALID_STATE', `A ledger entry of kind ${entry.kind} cannot be reversed`);
    }
    const receivedDate = getCalendarDate(clock.now(), tenancy.timeZone);
    const reversal = { id: randomUUID(), paymentId, amount: -amount, receivedDate, note: '', reversedEntryId: entryId };
    const path = `/payments/${paymentId}`;
    await appendSyncChanges(transaction, [
      createPartyChange(tenancy, 'ledgerEntries', entryId),
      ...(await appendLedgerEntries(transaction, clock, tenancy, [{ ...reversal, kind: 'reversal' }])),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'payment_reversed', path })),
    ]);
  });
}
