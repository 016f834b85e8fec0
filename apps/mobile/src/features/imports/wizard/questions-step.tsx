import type { ImportQuestion } from '@rental/domain/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/banner';
import { Column } from '../../../ui/layout';
import type { StepActions } from '../../../ui/step-screen';
import { ImportStepScreen } from './import-step-screen';
import { QuestionCard } from './question-card';

interface QuestionsStepProps extends StepActions {
  questions: ImportQuestion[];
  answers: Record<string, string>;
  /** Whether the last answers have added questions. */
  isFollowUp: boolean;
  onAnswer(questionId: string, answer: string): void;
}

export function QuestionsStep({ questions, answers, isFollowUp, onAnswer, ...actions }: QuestionsStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ImportStepScreen
      {...actions}
      stepNumber={2}
      heading={t('imports.questions.heading', { count: questions.length })}
      message={t('imports.questions.message')}
      banner={isFollowUp && <Banner tone="neutral" message={t('imports.questions.more')} />}
    >
      <Column>
        {questions.map((question) => (
          <QuestionCard
            key={question.id}
            question={question}
            answer={answers[question.id] ?? ''}
            onAnswer={(answer) => onAnswer(question.id, answer)}
          />
        ))}
      </Column>
    </ImportStepScreen>
  );
}
