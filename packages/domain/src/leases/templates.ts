import { createTextSchema, Id, type } from '../values/index.ts';
import { MAX_LEASE_TEXT_LENGTH } from './schemas.ts';

export const MAX_TEMPLATE_COUNT = 50;

export const PLACEHOLDER_NAMES = [
  'landlordName',
  'renterName',
  'address',
  'occupants',
  'startDate',
  'endDate',
  'rent',
  'currency',
  'dueDay',
  'deposit',
  'monthlyFees',
  'oneTimeFees',
  'additionalTerms',
] as const;
export type PlaceholderName = (typeof PLACEHOLDER_NAMES)[number];

/** Matches anything in double braces, so that a misspelled placeholder never reaches a lease as text. */
export const PLACEHOLDER_PATTERN = /\{\{[^{}]*\}\}/g;

export function formatPlaceholder(name: PlaceholderName): string {
  return `{{${name}}}`;
}

export function findPlaceholderName(placeholder: string): PlaceholderName | undefined {
  return PLACEHOLDER_NAMES.find((name) => formatPlaceholder(name) === placeholder);
}

export function findUnknownPlaceholder(text: string): string | undefined {
  return text.match(PLACEHOLDER_PATTERN)?.find((placeholder) => !findPlaceholderName(placeholder));
}

export const TemplateLocale = type(/^[a-z]{2,3}(?:-[A-Z][a-z]{3})?(?:-[A-Z]{2}|-\d{3})?$/)
  .describe('a language tag such as de or pt-BR')
  .as<string>();

export const TemplateFields = type({
  name: createTextSchema(1, 80),
  /** The language of `text`, in which dates and amounts are written too. */
  locale: TemplateLocale,
  text: createTextSchema(1, MAX_LEASE_TEXT_LENGTH).narrow((text, context) => {
    const placeholder = findUnknownPlaceholder(text);
    return !placeholder || context.reject({ expected: 'free of unknown placeholders', actual: placeholder });
  }),
});
export type TemplateFields = typeof TemplateFields.infer;
export type TemplateText = Pick<TemplateFields, 'text' | 'locale'>;

export const LeaseTemplate = type({ id: Id, name: 'string', locale: 'string', text: 'string' });
export type LeaseTemplate = typeof LeaseTemplate.infer;
