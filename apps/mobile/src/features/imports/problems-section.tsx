import type { ImportProblem } from '@rental/domain/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';

const INITIAL_ROW_COUNT = 20;
const PAGE_SIZE = 200;

function ProblemCard({ problem: { cause, field, text, rowNumbers } }: { problem: ImportProblem }): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  return (
    <Card gap="none">
      <Text variant="strong">
        {t(`imports.problems.${cause}`, { field: field ? t(`imports.fields.${field}`) : '' })}
      </Text>
      {(text === '' || rowNumbers.length > 1) && (
        <Text>
          {t('imports.problems.rows', {
            count: rowNumbers.length,
            rowNumbers: rowNumbers.slice(0, visibleCount).join(', '),
          })}
        </Text>
      )}
      {text !== '' && (
        <Text variant="caption" color="neutral">
          {t('imports.problems.example', { rowNumber: String(rowNumbers[0]), text })}
        </Text>
      )}
      {rowNumbers.length > visibleCount && (
        <Button
          variant="plain"
          label={t('imports.problems.showMore', { total: rowNumbers.length })}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

export function ProblemsSection({ problems }: { problems: ImportProblem[] }): ReactNode {
  const { t } = useTranslation();
  if (problems.length === 0) {
    return null;
  }
  return (
    <Section title={t('imports.problems.title')}>
      {problems.map((problem, index) => (
        <ProblemCard key={index} problem={problem} />
      ))}
    </Section>
  );
}
