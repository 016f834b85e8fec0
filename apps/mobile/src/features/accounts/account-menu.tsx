import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card';
import { SignOutRow } from './sign-out-row';

/** The settings that every role has, on the Profile or Account tab. */
export function AccountMenu(): ReactNode {
  return (
    <RowGroup>
      <SignOutRow />
    </RowGroup>
  );
}
