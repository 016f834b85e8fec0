import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/button';
import { ErrorBanner } from '../../../ui/error-banner';
import { Column, Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';

// Many files raise no questions, so those count as part of the second step.
const STEP_COUNT = 3;

export interface StepActions {
  command: { isRunning: boolean; error: unknown };
  onBack?(): void;
  onContinue(): void;
}

interface StepScreenProps extends StepActions {
  stepNumber: number;
  heading: string;
  message: string;
  /** Shown above the buttons. */
  banner?: ReactNode;
  continueLabel?: string;
  isDisabled?: boolean;
  children: ReactNode;
}

export function StepScreen(props: StepScreenProps): ReactNode {
  const { stepNumber, heading, message, banner, continueLabel, isDisabled, command, onBack, onContinue } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      {command.error ? <ErrorBanner error={command.error} /> : banner}
      <Row>
        {onBack && (
          <Button
            flex={1}
            variant="secondary"
            label={t('imports.back')}
            isDisabled={command.isRunning}
            onPress={onBack}
          />
        )}
        <Button
          flex={2}
          label={continueLabel ?? t('common.continue')}
          isBusy={command.isRunning}
          isDisabled={isDisabled}
          onPress={onContinue}
        />
      </Row>
    </>
  );
  return (
    <Screen title={t('imports.title')} footer={footer}>
      <ProgressBar
        label={t('imports.step', { stepNumber, stepCount: STEP_COUNT })}
        fraction={stepNumber / STEP_COUNT}
      />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="neutral">{message}</Text>
      </Column>
      {props.children}
    </Screen>
  );
}
