import { Id } from '@rental/domain/values';
import { Verification, VerificationFields } from '@rental/domain/verifications';
import { defineRoute } from './define-route.ts';

export const routes = {
  submit: defineRoute('POST', '/verifications')
    .input(VerificationFields.merge({ id: Id }))
    .output(Verification),
};

export const collections = { verifications: Verification };

export const errorStatuses = { VERIFICATION_REQUIRED: 403 };
