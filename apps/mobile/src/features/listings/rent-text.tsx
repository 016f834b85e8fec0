import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function RentText({ rent, currency }: { rent: number; currency: string }): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  return (
    <Row align="baseline" gap="xs" shouldWrap style={{ flexShrink: 1 }}>
      <Text variant="title">{formatMoney(rent, currency)}</Text>
      <Text color="neutral">{t('listings.perMonth')}</Text>
    </Row>
  );
}
