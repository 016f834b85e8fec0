import type { ImportDefaults, ImportPreview, ImportQuestion, TableSummary } from '@rental/domain/imports';
import type { Listing } from '@rental/domain/listings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCommand } from '../../../data/use-command';
import { useLeaveGuard } from '../../../ui/form/use-leave-guard';
import { ColumnsStep } from './columns-step';
import { DefaultsStep } from './defaults-step';
import { PreviewStep } from './preview-step';
import { QuestionsStep } from './questions-step';
import { useDefaultsForm } from './use-defaults-form';

export interface UploadedTable {
  id: string;
  fileName: string;
  summary: TableSummary;
}

type Step =
  | { name: 'columns' }
  | { name: 'defaults' }
  | { name: 'questions'; defaults: ImportDefaults; isFollowUp: boolean }
  | { name: 'preview'; defaults: ImportDefaults; preview: ImportPreview };

interface ImportWizardProps {
  table: UploadedTable;
  latestListing: Listing | null | undefined;
  onBack(): void;
}

export function ImportWizard({ table, latestListing, onBack }: ImportWizardProps): ReactNode {
  const { id, fileName } = table;
  const [step, setStep] = useState<Step>({ name: 'columns' });
  const [summary, setSummary] = useState(table.summary);
  const [questions, setQuestions] = useState<ImportQuestion[]>([]);
  const [answers, setAnswers] = useState<Record<string, string>>({});
  const defaultsForm = useDefaultsForm(summary, latestListing);
  const allowLeaving = useLeaveGuard(step.name !== 'columns' || summary !== table.summary || defaultsForm.isDirty);
  const settings = { id, hasHeader: summary.hasHeader, mapping: summary.mapping, answers };

  function showPreviewOrQuestions(preview: ImportPreview, defaults: ImportDefaults): void {
    const isFollowUp = step.name === 'questions';
    const keptQuestions = questions.filter((question) => isFollowUp || question.id in answers);
    const newQuestions = preview.questions.filter((question) => !keptQuestions.some((kept) => kept.id === question.id));
    setQuestions([...keptQuestions, ...newQuestions]);
    setStep(
      newQuestions.length > 0 ? { name: 'questions', defaults, isFollowUp } : { name: 'preview', defaults, preview },
    );
  }

  const loadPreview = useCommand((api, defaults: ImportDefaults) => api.imports.preview({ ...settings, defaults }), {
    onSuccess: showPreviewOrQuestions,
  });
  const start = useCommand((api, defaults: ImportDefaults) => api.imports.start({ ...settings, defaults, fileName }), {
    onSuccess() {
      allowLeaving();
      router.replace(`/imports/${id}`);
    },
  });

  switch (step.name) {
    case 'columns':
      return (
        <ColumnsStep
          uploadId={id}
          fileName={fileName}
          summary={summary}
          onChange={setSummary}
          onBack={onBack}
          onContinue={() => setStep({ name: 'defaults' })}
        />
      );
    case 'defaults':
      return (
        <DefaultsStep
          {...defaultsForm}
          mapping={summary.mapping}
          command={loadPreview}
          onBack={() => setStep({ name: 'columns' })}
        />
      );
    case 'questions':
      return (
        <QuestionsStep
          questions={questions}
          answers={answers}
          isFollowUp={step.isFollowUp}
          command={loadPreview}
          onAnswer={(questionId, answer) => setAnswers((current) => ({ ...current, [questionId]: answer }))}
          onBack={() => setStep({ name: 'defaults' })}
          onContinue={() => loadPreview.run(step.defaults)}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          hasReference={summary.mapping.includes('reference')}
          command={start}
          onBack={() =>
            setStep(
              questions.length > 0
                ? { name: 'questions', defaults: step.defaults, isFollowUp: false }
                : { name: 'defaults' },
            )
          }
          onContinue={() => start.run(step.defaults)}
        />
      );
  }
}
