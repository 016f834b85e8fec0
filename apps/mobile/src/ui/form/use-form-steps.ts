import { useEffect, useState } from 'react';
import { useFormState, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Command } from '../../data/use-command';
import type { StepActions } from '../step-screen';
import type { Form, FormValues } from './use-schema-form';

export interface FormStep<Output extends FieldValues, Name> {
  name: Name;
  fieldNames: readonly FieldPath<FormValues<Output>>[];
}

interface FormSteps<Step> {
  step: Step;
  isLastStep: boolean;
  /** Opens `nextStep` if the fields of the current step are valid. */
  openStep(nextStep: Step): void;
  /** Props for `StepScreen`. */
  screenProps: StepActions & { stepNumber: number; stepCount: number; hasInvalidFields: boolean };
}

/** Divides `form` into `steps`, which must be a constant. Continuing from the last step runs `command`. */
export function useFormSteps<Output extends FieldValues, Step extends FormStep<Output, string>>(
  form: Form<Output>,
  steps: readonly [Step, ...Step[]],
  command: Command<NoInfer<Output>>,
): FormSteps<Step> {
  const { control, getFieldState, handleSubmit, subscribe, trigger } = form;
  const [step, setStep] = useState(steps[0]);
  const [refusedStep, setRefusedStep] = useState<Step>();
  const { errors, isSubmitted } = useFormState({ control });
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const followingStep = steps[stepIndex + 1];

  // Until it is submitted, the form validates a field again only after a blur, which a picker never has.
  useEffect(() => {
    function validateInvalidFields(): void {
      const invalidNames = step.fieldNames.filter((name) => getFieldState(name).invalid);
      if (invalidNames.length > 0) {
        void trigger(invalidNames);
      }
    }
    return subscribe({
      formState: { values: true },
      callback: ({ type }) => type === 'change' && validateInvalidFields(),
    });
  }, [step, getFieldState, subscribe, trigger]);

  async function openStep(nextStep: Step): Promise<void> {
    if (await trigger(step.fieldNames, { shouldFocus: true })) {
      setStep(nextStep);
    } else {
      setRefusedStep(step);
    }
  }

  function goBack(targetStep: Step): void {
    form.clearErrors();
    command.reset();
    setStep(targetStep);
  }

  return {
    step,
    isLastStep: !followingStep,
    openStep,
    screenProps: {
      stepNumber: stepIndex + 1,
      stepCount: steps.length,
      hasInvalidFields: (isSubmitted || refusedStep === step) && Object.keys(errors).length > 0,
      command,
      onBack: previousStep && (() => goBack(previousStep)),
      onContinue: followingStep ? () => openStep(followingStep) : handleSubmit((values) => command.run(values)),
    },
  };
}
