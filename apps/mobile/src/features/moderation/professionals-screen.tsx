import type { ReactNode } from 'react';

export function ProfessionalsScreen(): ReactNode {
  return null;
}
