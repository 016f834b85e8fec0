import type { Fee } from '../listings/index.ts';
import { formatMoney, getDateFormat } from '../values/index.ts';
import type { LeaseFacts } from './lease-facts.ts';
import { MAX_LEASE_TEXT_LENGTH, type OfferFields } from './schemas.ts';
import {
  findPlaceholderName,
  formatPlaceholder,
  PLACEHOLDER_PATTERN,
  type PlaceholderName,
  type TemplateText,
} from './templates.ts';
import { hasRightToLeftText, isolateText } from './text-layout.ts';

export type LeaseSource = Omit<
  LeaseFacts & OfferFields,
  'defaultTemplateLanguage' | 'previousLeaseId' | 'templateId' | 'timeZone'
>;

// A dash reads as "none" in a template of any language.
const EMPTY_VALUE = '—';

function getPlaceholderValues(source: LeaseSource, { text, locale }: TemplateText): Record<PlaceholderName, string> {
  const dateFormat = getDateFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const formatName = (name: string): string => (hasRightToLeftText(name + text) ? isolateText(name) : name);
  const formatAmount = (amount: number): string => formatMoney(amount, source.currency, locale);
  const formatFees = (frequency: Fee['frequency']): string =>
    source.fees
      .filter((fee) => fee.frequency === frequency)
      .map((fee) => `${formatName(fee.label)} (${formatAmount(fee.amount)})`)
      .join('; ');

  return {
    landlordName: formatName(source.ownerName),
    renterName: formatName(source.renterName),
    address: formatName(source.address),
    occupants: String(source.occupants ?? ''),
    startDate: dateFormat.format(new Date(source.startDate)),
    endDate: source.endDate === null ? '' : dateFormat.format(new Date(source.endDate)),
    rent: formatAmount(source.rent),
    currency: source.currency,
    dueDay: String(source.dueDay),
    deposit: formatAmount(source.deposit),
    monthlyFees: formatFees('monthly'),
    oneTimeFees: formatFees('one_time'),
    additionalTerms: source.additionalTerms,
  };
}

/**
 * Replaces placeholders in one pass, so that a name or term that looks like a placeholder stays as typed. Additional
 * terms go at the end if the template has no placeholder for them. Once the values alone exceed `MAX_LEASE_TEXT_LENGTH`,
 * the text cannot be sent, and the remaining placeholders stay unfilled to bound its size.
 */
export function renderLeaseText(template: TemplateText, source: LeaseSource): string {
  const values = getPlaceholderValues(source, template);
  let insertedLength = 0;
  const text = template.text.replace(PLACEHOLDER_PATTERN, (placeholder) => {
    const name = findPlaceholderName(placeholder);
    if (!name) {
      throw new RangeError(`template.text holds the unknown placeholder ${placeholder}`);
    }
    if (insertedLength > MAX_LEASE_TEXT_LENGTH) {
      return placeholder;
    }
    insertedLength += values[name].length;
    return values[name] || EMPTY_VALUE;
  });
  const shouldAppendTerms =
    source.additionalTerms !== '' && !template.text.includes(formatPlaceholder('additionalTerms'));
  return shouldAppendTerms ? `${text}\n\n${source.additionalTerms}` : text;
}
