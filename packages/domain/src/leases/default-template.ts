import type { Language } from '../accounts/index.ts';
import { germanWording } from './default-wording/de.ts';
import { englishWording } from './default-wording/en.ts';
import { spanishWording } from './default-wording/es.ts';
import type { LeaseWording } from './default-wording/lease-wording.ts';
import type { Lease } from './schemas.ts';
import type { TemplateText } from './templates.ts';

const wordings: Record<Language, LeaseWording> = { en: englishWording, de: germanWording, es: spanishWording };

/** Returns the wording of a first lease with a fixed term, from which an owner's template starts. */
export function getStarterTemplate(language: Language): TemplateText {
  const { locale, composeText, fixedTerm, firstLease } = wordings[language];
  return { locale, text: composeText({ ...fixedTerm, ...firstLease }) };
}

/** Adapts the default template to an open end and to a renewal. */
export function getDefaultTemplate(
  { endDate, previousLeaseId }: Pick<Lease, 'endDate' | 'previousLeaseId'>,
  language: Language,
): TemplateText {
  const wording = wordings[language];
  const text = wording.composeText({
    ...(endDate === null ? wording.openEnded : wording.fixedTerm),
    ...(previousLeaseId === null ? wording.firstLease : wording.renewal),
  });
  return { locale: wording.locale, text };
}
