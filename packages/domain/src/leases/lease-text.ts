import type { Application } from '../applications/index.ts';
import { formatListingAddress, type Fee, type Listing } from '../listings/index.ts';
import { formatMoney } from '../values/index.ts';
import type { OfferFields } from './schemas.ts';

export interface LeaseTemplate {
  /** Holds placeholders such as `{{rent}}`. */
  text: string;
  /** The locale in which dates and amounts are written. */
  locale: string;
}

interface LeaseSource {
  listing: Listing;
  application: Pick<Application, 'renterName' | 'profileSnapshot'>;
  offer: OfferFields;
}

// A dash reads as "none" in a template of any language.
const EMPTY_VALUE = '—';

function getPlaceholderValues({ listing, application, offer }: LeaseSource, locale: string): Map<string, string> {
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
  const formatAmount = (amount: number): string => formatMoney(amount, listing.currency, locale);
  const formatFees = (frequency: Fee['frequency']): string =>
    listing.fees
      .filter((fee) => fee.frequency === frequency)
      .map((fee) => `${fee.label} (${formatAmount(fee.amount)})`)
      .join('; ');

  return new Map([
    ['landlordName', listing.ownerName],
    ['renterName', application.renterName],
    ['address', formatListingAddress(listing)],
    ['occupants', String(application.profileSnapshot?.occupants ?? '')],
    ['startDate', dateFormat.format(new Date(offer.startDate))],
    ['endDate', dateFormat.format(new Date(offer.endDate))],
    ['rent', formatAmount(offer.rent)],
    ['currency', listing.currency],
    ['dueDay', String(offer.dueDay)],
    ['deposit', formatAmount(offer.deposit)],
    ['monthlyFees', formatFees('monthly')],
    ['oneTimeFees', formatFees('one_time')],
    ['additionalTerms', offer.additionalTerms],
  ]);
}

/** Replaces placeholders in one pass, so that a name or term that looks like a placeholder stays as typed. */
export function renderLeaseText(template: LeaseTemplate, source: LeaseSource): string {
  const values = getPlaceholderValues(source, template.locale);
  return template.text.replace(/\{\{(\w+)\}\}/g, (placeholder, name: string) => {
    if (!values.has(name)) {
      throw new RangeError(`template.text holds the unknown placeholder ${placeholder}`);
    }
    return values.get(name) || EMPTY_VALUE;
  });
}
