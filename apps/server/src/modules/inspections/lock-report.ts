import type { ConditionReport } from '@rental/domain/inspections';
import type { Tenancy } from '@rental/domain/tenancies';
import { ApiError } from '../../infrastructure/api-error.ts';
import type { Transaction } from '../../infrastructure/database/connection.ts';
import { lockPartyTenancy } from '../tenancies/queries.ts';
import { getPartyReport } from './queries.ts';

export interface TenancyReport {
  tenancy: Tenancy;
  report: ConditionReport;
}

/** Reports stay open after a tenancy ends, but not after a party's account is deleted. */
export async function lockUnclosedTenancy(
  transaction: Transaction,
  tenancyId: string,
  userId: string,
): Promise<Tenancy> {
  const tenancy = await lockPartyTenancy(transaction, tenancyId, userId);
  if (tenancy.closedDate !== null) {
    throw new ApiError('CONDITION_REPORT_CLOSED', `Tenancy ${tenancyId} was closed on ${tenancy.closedDate}`);
  }
  return tenancy;
}

/** The tenancy's lock guards its reports. */
export async function lockPartyReport(
  transaction: Transaction,
  reportId: string,
  userId: string,
): Promise<TenancyReport> {
  const { tenancyId } = await getPartyReport(transaction, reportId, userId);
  const tenancy = await lockUnclosedTenancy(transaction, tenancyId, userId);
  return { tenancy, report: await getPartyReport(transaction, reportId, userId) };
}
