import type { DocumentCategory } from '../documents/index.ts';
import {
  calculateCompleteness,
  findMissingProfileFields,
  type CoreProfileField,
  type CoreProfileValues,
  type ProfileFacts,
} from '../profiles/index.ts';

export const MIN_COMPLETENESS_TO_APPLY = 80;

export const REQUIRED_DOCUMENT_CATEGORIES = ['id', 'income'] as const;
export type RequiredDocumentCategory = (typeof REQUIRED_DOCUMENT_CATEGORIES)[number];

export function isProfileReadyToApply(facts: ProfileFacts): boolean {
  return calculateCompleteness(facts) >= MIN_COMPLETENESS_TO_APPLY;
}

export function findMissingRequiredFields(facts: CoreProfileValues): CoreProfileField[] {
  return findMissingProfileFields(facts).filter((field) => field !== 'employer' && field !== 'bio');
}

export function findMissingDocumentCategories(documents: { category: DocumentCategory }[]): RequiredDocumentCategory[] {
  return REQUIRED_DOCUMENT_CATEGORIES.filter(
    (category) => !documents.some((document) => document.category === category),
  );
}
