import type { Tenancy } from '@rental/domain/tenancies';
import type { ReactNode } from 'react';

export function RenewalSection(_props: { tenancy: Tenancy }): ReactNode {
  return null;
}
