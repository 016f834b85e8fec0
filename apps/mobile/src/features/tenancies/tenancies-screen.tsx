import type { ReactNode } from 'react';

export function TenanciesScreen(): ReactNode {
  return null;
}
