import type { ImportReport } from '@rental/domain/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function Count({ label, count, color }: { label: string; count: number; color: 'accent' | 'warning' }): ReactNode {
  const countText = useFormat().formatNumber(count);
  return (
    <Column accessible aria-label={`${label}: ${countText}`} align="center" gap="none">
      <Text variant="display" color={count > 0 ? color : 'neutral'}>
        {countText}
      </Text>
      <Text variant="caption" color="neutral">
        {label}
      </Text>
    </Column>
  );
}

export function CountsCard(props: Pick<ImportReport, 'createdCount' | 'updatedCount' | 'problems'>): ReactNode {
  const { t } = useTranslation();
  const skippedCount = props.problems.reduce((total, { rowNumbers }) => total + rowNumbers.length, 0);
  return (
    <Card>
      <Row justify="space-around" shouldWrap>
        <Count label={t('imports.counts.created')} count={props.createdCount} color="accent" />
        <Count label={t('imports.counts.updated')} count={props.updatedCount} color="accent" />
        <Count label={t('imports.counts.skipped')} count={skippedCount} color="warning" />
      </Row>
    </Card>
  );
}
