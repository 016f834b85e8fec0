import type { ReactNode } from 'react';
import { FallbackScreen } from '../../ui/fallback-screen';

export function NotFoundScreen(): ReactNode {
  return <FallbackScreen isMissing />;
}
