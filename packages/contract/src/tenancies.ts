import { ChargeFields, Payment, Tenancy } from '@rental/domain/tenancies';
import { Id, type } from '@rental/domain/values';
import { defineRoute } from './define-route.ts';

export const routes = {
  addCharge: defineRoute('POST', '/tenancies/{tenancyId}/charges')
    .input(ChargeFields.merge({ id: Id, tenancyId: Id }))
    .output(Payment),
  /** `id` is that of the new ledger entry. */
  markReceived: defineRoute('POST', '/payments/{paymentId}/entries')
    .input(type({ id: Id, paymentId: Id }))
    .output(Payment),
};

export const collections = { tenancies: Tenancy, payments: Payment };

export const errorStatuses = { TENANCY_NOT_RENEWABLE: 409, RENEWAL_START_INVALID: 422 };
