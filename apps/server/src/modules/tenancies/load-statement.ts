import type { Language } from '@rental/domain/accounts';
import { createStatementLines, type Deposit, type StatementLine, type Tenancy } from '@rental/domain/tenancies';
import { getCalendarDate } from '@rental/domain/values';
import type { AppContext } from '../../infrastructure/context.ts';
import { getUser } from '../accounts/queries.ts';
import { getDeposit } from './deposit-queries.ts';
import { listLedgerEntries } from './ledger-queries.ts';
import { listPayments } from './payment-queries.ts';
import { getPartyTenancy } from './queries.ts';

export interface Statement {
  tenancy: Tenancy;
  deposit: Deposit;
  lines: StatementLine[];
  /** The date at the property. Later lines are not yet due. */
  today: string;
  language: Language;
}

export function loadStatement({ database, clock }: AppContext, tenancyId: string, userId: string): Promise<Statement> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { language } = await getUser(transaction, userId);
      const tenancy = await getPartyTenancy(transaction, tenancyId, userId);
      const payments = await listPayments(transaction, tenancyId);
      const lines = createStatementLines(payments, await listLedgerEntries(transaction, tenancyId));
      const deposit = await getDeposit(transaction, tenancyId);
      return { tenancy, deposit, lines, today: getCalendarDate(clock.now(), tenancy.timeZone), language };
    });
}
