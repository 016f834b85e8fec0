import { EmailCode } from '@rental/domain/accounts';
import { type } from '@rental/domain/values';
import { defineRoute, NoContent } from './define-route.ts';

export const routes = {
  createExportUrl: defineRoute('POST', '/account/export').output(type({ url: 'string' })),
  deleteAccount: defineRoute('POST', '/account/delete')
    .input(type({ code: EmailCode }))
    .output(NoContent),
};
