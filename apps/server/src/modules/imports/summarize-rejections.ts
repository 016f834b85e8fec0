import type { ImportProblem, ImportQuestion } from '@rental/domain/imports';
import type { Rejection } from './cells/cell.ts';

const MAX_QUESTION_COUNT = 30;

/** Groups the skipped rows by field and cause, in the order of the file. */
export function listProblems(rejections: Rejection[]): ImportProblem[] {
  const problems = new Map<string, ImportProblem>();
  const sortedRejections = rejections.toSorted((left, right) => left.rowNumber - right.rowNumber);
  for (const { rowNumber, field, cause, text } of sortedRejections) {
    const key = `${field}:${cause}`;
    const problem = problems.get(key) ?? { field, cause, text, rowNumbers: [] };
    problem.rowNumbers.push(rowNumber);
    problems.set(key, problem);
  }
  return [...problems.values()];
}

/** Lists the questions that concern the most rows. The others follow once these have answers. */
export function listQuestions(rejections: Rejection[]): ImportQuestion[] {
  const questions = new Map<string, ImportQuestion>();
  for (const question of rejections.flatMap((rejection) => rejection.questions ?? [])) {
    const countedQuestion = questions.get(question.id) ?? { ...question, rowCount: 0 };
    countedQuestion.rowCount += 1;
    questions.set(question.id, countedQuestion);
  }
  return [...questions.values()].sort((left, right) => right.rowCount - left.rowCount).slice(0, MAX_QUESTION_COUNT);
}
