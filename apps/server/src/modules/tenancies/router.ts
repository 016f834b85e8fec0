import { partyApi, professionalApi, renterApi } from '../accounts/authorize.ts';
import { addCharge } from './add-charge.ts';
import { attachReceipt } from './attach-receipt.ts';
import { cancelCharge } from './cancel-charge.ts';
import { getStatementUrls } from './get-statement-urls.ts';
import { markPaymentReceived, recordAmount } from './record-amount.ts';
import { recordDeposit } from './record-deposit.ts';
import { recordMoveOut } from './record-move-out.ts';
import { recordRefund } from './record-refund.ts';
import { respondToDeductions } from './respond-to-deductions.ts';
import { returnDeposit } from './return-deposit.ts';
import { reverseEntry } from './reverse-entry.ts';
import { setDeductions } from './set-deductions.ts';
import { setMoveOutRequest } from './set-move-out-request.ts';

export const router = {
  addCharge: professionalApi.tenancies.addCharge.handler(({ context, input }) => addCharge(context, input)),
  cancelCharge: professionalApi.tenancies.cancelCharge.handler(({ context, input }) => cancelCharge(context, input.id)),
  markReceived: professionalApi.tenancies.markReceived.handler(({ context, input }) =>
    markPaymentReceived(context, input),
  ),
  recordAmount: professionalApi.tenancies.recordAmount.handler(({ context, input }) => recordAmount(context, input)),
  recordRefund: professionalApi.tenancies.recordRefund.handler(({ context, input }) => recordRefund(context, input)),
  reverseEntry: professionalApi.tenancies.reverseEntry.handler(({ context, input }) => reverseEntry(context, input.id)),
  attachReceipt: renterApi.tenancies.attachReceipt.handler(({ context, input }) => attachReceipt(context, input)),
  getStatementUrls: partyApi.tenancies.getStatementUrls.handler(({ context, input }) =>
    getStatementUrls(context, input.id),
  ),
  recordDeposit: professionalApi.tenancies.recordDeposit.handler(({ context, input }) => recordDeposit(context, input)),
  setDeductions: professionalApi.tenancies.setDeductions.handler(({ context, input }) => setDeductions(context, input)),
  acceptDeductions: renterApi.tenancies.acceptDeductions.handler(({ context, input }) =>
    respondToDeductions(context, input, { response: 'accepted', disputeReason: null }),
  ),
  disputeDeductions: renterApi.tenancies.disputeDeductions.handler(({ context, input }) =>
    respondToDeductions(context, input, { response: 'disputed', disputeReason: input.reason }),
  ),
  returnDeposit: professionalApi.tenancies.returnDeposit.handler(({ context, input }) => returnDeposit(context, input)),
  requestMoveOut: renterApi.tenancies.requestMoveOut.handler(({ context, input }) =>
    setMoveOutRequest(context, input.id, input.moveOutDate),
  ),
  closeMoveOutRequest: partyApi.tenancies.closeMoveOutRequest.handler(({ context, input }) =>
    setMoveOutRequest(context, input.id, null),
  ),
  recordMoveOut: professionalApi.tenancies.recordMoveOut.handler(({ context, input }) => recordMoveOut(context, input)),
};
