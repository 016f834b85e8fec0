import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { FormErrorBanner } from './form/form-error-banner';
import { Column, Row } from './layout';
import { ProgressBar } from './progress-bar';
import { Screen } from './screen';
import { Text } from './text';
import { useAndroidBack } from './use-android-back';

export interface StepActions {
  command: { isRunning: boolean; error: unknown };
  onBack?(): void;
  onContinue(): void;
}

interface StepScreenProps extends StepActions {
  title: string;
  stepNumber: number;
  stepCount: number;
  heading: string;
  message: string;
  /** Shown above the buttons. */
  banner?: ReactNode;
  hasInvalidFields?: boolean;
  continueLabel?: string;
  isDisabled?: boolean;
  children: ReactNode;
}

function StepFooter(props: StepScreenProps): ReactNode {
  const { banner, hasInvalidFields, continueLabel, isDisabled, command, onBack, onContinue } = props;
  const { t } = useTranslation();
  return (
    <>
      {banner}
      <FormErrorBanner hasInvalidFields={hasInvalidFields} error={command.error} />
      <Row gap="sm">
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.previousStep')}
            isDisabled={command.isRunning}
            onPress={onBack}
          />
        )}
        <Button
          flex={1}
          label={continueLabel ?? t('common.continue')}
          isBusy={command.isRunning}
          isDisabled={isDisabled}
          onPress={onContinue}
        />
      </Row>
    </>
  );
}

/** One step of a task that is too long for one screen. */
export function StepScreen(props: StepScreenProps): ReactNode {
  const { title, stepNumber, stepCount, heading, message, command, onBack, children } = props;
  const { t } = useTranslation();
  useAndroidBack(command.isRunning ? undefined : onBack);
  return (
    // The key makes each step start at the top.
    <Screen key={stepNumber} title={title} footer={<StepFooter {...props} />}>
      <ProgressBar label={t('common.step', { stepNumber, stepCount })} fraction={stepNumber / stepCount} />
      <Column gap="xs">
        <Text role="heading" variant="title">
          {heading}
        </Text>
        <Text color="neutral">{message}</Text>
      </Column>
      {children}
    </Screen>
  );
}
