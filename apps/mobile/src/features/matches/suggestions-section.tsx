import type { PreferenceFields, SearchPreference, Suggestion } from '@rental/domain/matches';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../data/use-command';
import { useRuntime } from '../../data/use-runtime';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { ErrorBanner } from '../../ui/error-banner';
import type { IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';

const suggestionIcons: Record<Suggestion['kind'], IconName> = {
  rent: 'trending-up',
  beds: 'bed-outline',
  date: 'calendar-outline',
  currency: 'cash-outline',
};

export function SuggestionsSection({ preference }: { preference: SearchPreference }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const runtime = useRuntime();
  const { data: suggestions } = useQuery({
    queryKey: ['suggestions', preference],
    queryFn: () => runtime.api.matches.listSuggestions(),
  });
  const save = useCommand((api, fields: PreferenceFields) => api.matches.savePreference(fields));

  if (!suggestions?.length) {
    return null;
  }
  return (
    <Column style={{ paddingTop: spacing.md }}>
      <Section title={t('matches.suggestions.title')}>
        <RowGroup>
          {suggestions.map(({ kind, addedCount, preference: fields }) => (
            <ListRow
              key={kind}
              icon={suggestionIcons[kind]}
              title={t(`matches.suggestions.${kind}`, {
                count: addedCount,
                extraRent: formatMoney(fields.maxRent - preference.maxRent, fields.currency),
                maxRent: formatMoney(fields.maxRent, fields.currency),
                date: formatDate(fields.moveIn),
              })}
              onPress={() => save.run(fields)}
            />
          ))}
        </RowGroup>
        <ErrorBanner error={save.error} />
      </Section>
    </Column>
  );
}
