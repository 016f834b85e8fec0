import { professionalApi } from '../accounts/authorize.ts';
import { submitVerification } from './submit-verification.ts';

export const router = {
  submit: professionalApi.verifications.submit.handler(({ context, input }) => submitVerification(context, input)),
};
