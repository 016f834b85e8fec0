import type { SearchPreference } from '@rental/domain/matches';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_AND_MONTH_OPTIONS, useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { joinFacts } from '../../ui/join-facts';
import { ListRow } from '../../ui/list-row';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function FilterButton({ preference, onPress }: { preference: SearchPreference; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney, formatDate } = useFormat();
  const { city, maxRent, currency, minBeds, moveIn } = preference;
  const summary = joinFacts([
    t('matches.upTo', { amount: formatMoney(maxRent, currency) }),
    ...(minBeds > 0 ? [t('matches.minBeds', { bedCount: minBeds })] : []),
    formatDate(moveIn, DAY_AND_MONTH_OPTIONS),
  ]);
  return (
    <Touchable
      label={t('matches.filters')}
      aria-valuetext={`${city.name}, ${summary}`}
      onPress={onPress}
      style={{ width: '100%', marginVertical: spacing.sm }}
    >
      <RowGroup>
        <ListRow
          icon="search"
          title={city.name}
          subtitle={summary}
          trailing={<Icon name="options-outline" color="text" />}
        />
      </RowGroup>
    </Touchable>
  );
}
