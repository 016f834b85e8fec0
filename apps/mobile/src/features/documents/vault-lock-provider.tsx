import type { ReactNode } from 'react';

export function VaultLockProvider(props: { children: ReactNode }): ReactNode {
  return props.children;
}
