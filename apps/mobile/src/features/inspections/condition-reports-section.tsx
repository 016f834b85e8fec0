import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';

export function ConditionReportsSection(_props: { tenancy: Tenancy }): ReactNode {
  return null;
}
