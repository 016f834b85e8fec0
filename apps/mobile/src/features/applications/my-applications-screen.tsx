import type { ReactNode } from 'react';

export function MyApplicationsScreen(): ReactNode {
  return null;
}
