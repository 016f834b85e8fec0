import { Verification } from '@rental/domain/verifications';
import { ById, defineRoute } from './define-route.ts';

export const routes = {
  approveVerification: defineRoute('POST', '/verifications/{id}/approve').input(ById).output(Verification),
};

export const collections = {};

export const errorStatuses = {};
