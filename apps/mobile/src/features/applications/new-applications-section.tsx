import type { ReactNode } from 'react';

export function NewApplicationsSection(): ReactNode {
  return null;
}
