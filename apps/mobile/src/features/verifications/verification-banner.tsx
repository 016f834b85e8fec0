import type { ReactNode } from 'react';

export function VerificationBanner(): ReactNode {
  return null;
}
