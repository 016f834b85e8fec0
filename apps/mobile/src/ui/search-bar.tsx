import type { ReactNode } from 'react';
import { Input } from './form/input';
import { Icon } from './icon';
import { Column } from './layout';
import { spacing } from './tokens';

interface SearchBarProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

/** The search field above a list. */
export function SearchBar(props: SearchBarProps): ReactNode {
  return (
    <Column style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.xs }}>
      <Input
        {...props}
        role="searchbox"
        placeholder={props.label}
        inputMode="search"
        returnKeyType="search"
        autoCorrect={false}
        leading={<Icon name="search" size={20} />}
      />
    </Column>
  );
}
