import { calculateCompleteness, type ProfileFacts } from '@rental/domain/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

export function CompletenessCard({ facts, children }: { facts: ProfileFacts; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const percentage = calculateCompleteness(facts);
  return (
    <Card>
      <Text variant="heading">{t('profiles.completeness.value', { percentage })}</Text>
      <ProgressBar label={t('profiles.completeness.label')} fraction={percentage / 100} />
      {children}
    </Card>
  );
}
