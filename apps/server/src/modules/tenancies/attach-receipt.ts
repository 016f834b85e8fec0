import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import { MAX_RECEIPT_COUNT } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import { getInstant } from '../../infrastructure/clock.ts';
import type { UserContext } from '../../infrastructure/context.ts';
import { deriveId } from '../../infrastructure/derive-id.ts';
import { copyDocument } from '../documents/copy-document.ts';
import { lockOwnerDocument } from '../documents/queries.ts';
import { notifyTenancyCounterpart } from './notify-counterpart.ts';
import { lockPartyPayment } from './payment-queries.ts';
import { createPartyChange } from './queries.ts';
import { insertReceipt, listReceipts } from './receipt-queries.ts';

/** Gives the owner a copy of the renter's document. The payment's balance does not change. */
export function attachReceipt(
  context: UserContext,
  { paymentId, documentId }: ApiInputs['tenancies']['attachReceipt'],
): Promise<void> {
  return context.database.transaction().execute(async (transaction) => {
    const { tenancy } = await lockPartyPayment(transaction, paymentId, context.user.id);
    const receipts = await listReceipts(transaction, paymentId);
    if (receipts.some(({ renterDocumentId }) => renterDocumentId === documentId)) {
      return;
    }
    if (tenancy.closedDate !== null) {
      throw new ApiError('INVALID_STATE', `The owner of tenancy ${tenancy.id} has deleted their account`);
    }
    if (receipts.length >= MAX_RECEIPT_COUNT) {
      throw new ApiError('RECEIPT_LIMIT_REACHED', `A payment may have at most ${MAX_RECEIPT_COUNT} receipts`);
    }

    const source = await lockOwnerDocument(transaction, documentId, context.user.id);
    const target = { id: deriveId(context, 'receipt', paymentId, documentId), ownerId: tenancy.ownerId };
    const copy = await copyDocument(context, transaction, { ...source, category: 'other' }, target);
    const id = randomUUID();
    await insertReceipt(transaction, {
      id,
      paymentId,
      name: source.name,
      renterDocumentId: documentId,
      ownerDocumentId: target.id,
      createdAt: getInstant(context.clock),
    });
    const path = `/payments/${paymentId}`;
    await appendSyncChanges(transaction, [
      copy.change,
      createPartyChange(tenancy, 'receipts', id),
      ...(await notifyTenancyCounterpart(transaction, context, tenancy, { type: 'receipt_attached', path })),
    ]);
  });
}
