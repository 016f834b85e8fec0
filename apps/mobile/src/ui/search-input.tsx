import type { ReactNode } from 'react';
import { Input } from './form/input';
import { Icon } from './icon';

interface SearchInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Tests whether `text` contains every word of `query`, ignoring letter case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

export function SearchInput({ label, ...props }: SearchInputProps): ReactNode {
  return (
    <Input
      {...props}
      role="searchbox"
      label={label}
      placeholder={label}
      inputMode="search"
      returnKeyType="search"
      autoCorrect={false}
      leading={<Icon name="search" size={20} />}
    />
  );
}
