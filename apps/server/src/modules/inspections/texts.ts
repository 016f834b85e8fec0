import type { Language } from '@rental/domain/accounts';

const english = {
  locale: 'en-GB',
  titles: { move_in: 'Move-in condition report', move_out: 'Move-out condition report' },
  reportId: 'Report ID',
  address: 'Home',
  parties: { renter: 'Renter', owner: 'Landlord' },
  confirmedBy: { renter: 'Confirmed by the renter', owner: 'Confirmed by the landlord' },
  revision: 'Confirmed revision',
  conditions: { good: 'Good', worn: 'Worn', damaged: 'Damaged' },
  notesBy: { renter: "Renter's notes and photos", owner: "Landlord's notes and photos" },
  remarksBy: { renter: "Renter's remarks", owner: "Landlord's remarks" },
};

export type ReportTexts = typeof english;

export const reportTexts: Record<Language, ReportTexts> = { en: english };
