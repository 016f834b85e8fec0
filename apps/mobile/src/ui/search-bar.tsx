import type { ComponentProps, ReactNode } from 'react';
import { Column } from './layout';
import { SearchInput } from './search-input';
import { spacing } from './tokens';

/** The search field above a list. */
export function SearchBar(props: ComponentProps<typeof SearchInput>): ReactNode {
  return (
    <Column style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
      <SearchInput {...props} />
    </Column>
  );
}
