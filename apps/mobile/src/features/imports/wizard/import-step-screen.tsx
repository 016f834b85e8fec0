import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen } from '../../../ui/step-screen';

// Many files raise no questions, so those count as part of the second step.
const STEP_COUNT = 3;

export function ImportStepScreen(props: Omit<ComponentProps<typeof StepScreen>, 'title' | 'stepCount'>): ReactNode {
  const { t } = useTranslation();
  return <StepScreen {...props} title={t('imports.title')} stepCount={STEP_COUNT} />;
}
