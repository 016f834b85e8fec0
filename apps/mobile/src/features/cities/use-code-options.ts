import type { Language } from '@rental/domain/accounts';
import { useMemo } from 'react';
import { useLanguage } from '../../i18n/use-language';
import { matchesSearch } from '../../ui/matches-search';

interface CodeOptionsQuery {
  /** ISO codes of countries or currencies. */
  codes: string[];
  /** These are listed first, and the others follow by name. */
  preferredCodes: string[];
  getName(code: string, language: Language): string;
  query: string;
}

/** Returns the picker options whose name or code matches `query`. */
export function useCodeOptions({
  codes,
  preferredCodes,
  getName,
  query,
}: CodeOptionsQuery): { id: string; title: string }[] {
  const language = useLanguage();
  const options = useMemo(() => {
    const collator = new Intl.Collator(language);
    return codes
      .map((id) => ({ id, title: getName(id, language) }))
      .filter(({ id, title }) => matchesSearch(`${title} ${id}`, query))
      .sort((left, right) => collator.compare(left.title, right.title));
  }, [codes, getName, language, query]);

  return [
    ...options.filter(({ id }) => preferredCodes.includes(id)),
    ...options.filter(({ id }) => !preferredCodes.includes(id)),
  ];
}
