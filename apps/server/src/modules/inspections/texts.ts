import type { Language } from '@rental/domain/accounts';

const english = {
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

type ReportTexts = typeof english;

const german: ReportTexts = {
  titles: { move_in: 'Einzugsprotokoll', move_out: 'Auszugsprotokoll' },
  reportId: 'Protokoll-ID',
  address: 'Wohnung',
  parties: { renter: 'Mietpartei', owner: 'Vermieter' },
  confirmedBy: { renter: 'Von der Mietpartei bestätigt', owner: 'Vom Vermieter bestätigt' },
  revision: 'Bestätigte Fassung',
  conditions: { good: 'Gut', worn: 'Abgenutzt', damaged: 'Beschädigt' },
  notesBy: { renter: 'Notizen und Fotos der Mietpartei', owner: 'Notizen und Fotos des Vermieters' },
  remarksBy: { renter: 'Anmerkungen der Mietpartei', owner: 'Anmerkungen des Vermieters' },
};

const spanish: ReportTexts = {
  titles: { move_in: 'Acta de entrada', move_out: 'Acta de salida' },
  reportId: 'ID del acta',
  address: 'Vivienda',
  parties: { renter: 'Inquilino', owner: 'Arrendador' },
  confirmedBy: { renter: 'Confirmada por el inquilino', owner: 'Confirmada por el arrendador' },
  revision: 'Versión confirmada',
  conditions: { good: 'Bien', worn: 'Con desgaste', damaged: 'Con daños' },
  notesBy: { renter: 'Notas y fotos del inquilino', owner: 'Notas y fotos del arrendador' },
  remarksBy: { renter: 'Comentarios del inquilino', owner: 'Comentarios del arrendador' },
};

export const reportTexts: Record<Language, ReportTexts> = { en: english, de: german, es: spanish };
