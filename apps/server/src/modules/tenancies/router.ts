import { professionalApi } from '../accounts/authorize.ts';
import { addCharge } from './add-charge.ts';
import { markPaymentReceived } from './mark-payment-received.ts';

export const router = {
  addCharge: professionalApi.tenancies.addCharge.handler(({ context, input }) => addCharge(context, input)),
  markReceived: professionalApi.tenancies.markReceived.handler(({ context, input }) =>
    markPaymentReceived(context, input),
  ),
};
