import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../i18n/use-format';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { radii, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import type { RentTotal } from './use-rent-totals';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;

interface RentChartProps {
  totals: RentTotal[];
  selectedMonth: string;
  onSelect(month: string): void;
}

/** One bar a month. Its outline is the rent expected, and its fill the rent collected. */
export function RentChart({ totals, selectedMonth, onSelect }: RentChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  const styles = useStyles();
  const scale = MAX_BAR_HEIGHT / Math.max(1, ...totals.map(({ expectedAmount }) => expectedAmount));
  return (
    <Row role="radiogroup" aria-label={t('tenancies.rent.month')} gap="none" align="stretch">
      {totals.map(({ month, currency, expectedAmount, collectedAmount }) => {
        const isSelected = month === selectedMonth;
        const label = t('tenancies.rent.bar', {
          month: formatDate(month, { month: 'long' }),
          collected: formatMoney(collectedAmount, currency),
          expected: formatMoney(expectedAmount, currency),
        });
        return (
          <Touchable
            key={month}
            role="radio"
            label={label}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={[styles.bar, { height: Math.max(expectedAmount * scale, MIN_BAR_HEIGHT) }]}>
              <View style={[styles.fill, { height: collectedAmount * scale }]} />
            </View>
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'text' : 'neutral'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDate(month, { month: 'short' })}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    width: spacing.xxl,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentTint,
  },
  fill: { backgroundColor: colors.accent },
}));
