import type { Deposit, Tenancy } from '@rental/domain/tenancies';

export interface DepositProps {
  deposit: Deposit;
  tenancy: Tenancy;
}
