import type { ImportField } from '@rental/domain/imports';
import { createLookup } from '../cells/vocabulary.ts';

const MAX_HEADER_LENGTH = 100;
// Units and periods, as in "Rent (EUR)", "price_per_week" and "Wohnfläche in m²".
const QUALIFIER_PATTERN =
  /\(.*\)|\[.*\]|\b(?:in|en|per|pro|par|por|al|eur|usd|gbp|cad|aud|chf|inr|aed|pcm|pw|m2|qm|sqm|sq ?ft|month(?:ly)?|week(?:ly)?|yearly|year$|annual|monat(?:lich)?|woche|jahr|mes|mensual|semanal?|anual|mois|mensuel|semaine|annuel|amount|number of|no of|anzahl|nombre de|numero de)\b/g;

// English, German, Spanish and French.
const findField = createLookup<ImportField>({
  reference:
    'ref, id, listing id, property id, unit id, property ref, referenz, objektnummer, objekt nr, objekt id, referencia, identifiant',
  title: 'name, headline, listing title, titel, überschrift, bezeichnung, título, titre',
  description: 'details, summary, beschreibung, objektbeschreibung, descripción, descriptif',
  country: 'country code, land, país, pays',
  region: 'state, province, county, bundesland, kanton, provincia, département',
  city: 'town, city name, stadt, ort, ciudad, municipio, localidad, población, ville, commune',
  cityId: 'geonames id',
  district:
    'neighbourhood, neighborhood, borough, suburb, locality, stadtteil, bezirk, ortsteil, barrio, distrito, quartier, arrondissement',
  addressLine:
    'address, address 1, address line 1, street, street address, adresse, anschrift, straße, dirección, calle, domicilio, rue',
  rent: 'price, rental price, miete, kaltmiete, nettokaltmiete, monatsmiete, jahresmiete, mietpreis, preis, alquiler, renta, precio, loyer, prix',
  currency: 'währung, waehrung, moneda, divisa, devise, monnaie',
  rentPeriod:
    'period, frequency, rent frequency, price type, zeitraum, zahlungsweise, periodo, periodicidad, période, périodicité',
  deposit: 'security deposit, bond, kaution, fianza, depósito, caution, dépôt de garantie',
  fees: 'gebühren, nebenkosten, gastos, frais, charges',
  beds: 'bed, bedrooms, bedroom, br, bhk, schlafzimmer, dormitorios, habitaciones, recámaras, chambres',
  rooms: 'zimmer, zimmeranzahl, räume, ambientes, pièces',
  baths: 'bath, bathrooms, bathroom, bäder, badezimmer, baños, salles de bain, salles de bains, sdb',
  size: 'area, floor area, living space, sq feet, sq ft, square feet, sqm, m2, qm, fläche, wohnfläche, wohnflaeche, größe, superficie, metros, tamaño, surface, surface habitable',
  furnished: 'furnishing, furnishing status, möbliert, moebliert, amueblado, meublé',
  petsAllowed: 'pets, pet friendly, cats, dogs, haustiere, haustiere erlaubt, mascotas, animaux, animaux acceptés',
  availableFrom:
    'available, availability, availability date, available date, date available, move in, move in date, frei ab, verfügbar ab, bezugsfrei ab, disponible, disponible desde, disponibilidad, disponibilité, disponible le',
  amenities: 'features, ausstattung, comodidades, équipements',
  yearBuilt: 'built, baujahr, año de construcción, année de construction',
  floors: 'storeys, stories, etagen, etagenzahl, plantas, étages',
  lift: 'elevator, aufzug, fahrstuhl, ascensor, ascenseur',
  laundry: 'waschküche, lavandería, buanderie',
});

export function findHeaderField(name: string): ImportField | undefined {
  const words = name
    .slice(0, MAX_HEADER_LENGTH)
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replaceAll('_', ' ')
    .toLowerCase();
  return findField(words) ?? findField(words.replace(QUALIFIER_PATTERN, ''));
}

export function hasNumber(cells: string[]): boolean {
  return cells.some((cell) => /^\p{Sc}?\s?\d/u.test(cell));
}

export function isKnownHeader(cells: string[]): boolean {
  return !hasNumber(cells) && cells.filter((cell) => findHeaderField(cell)).length >= 2;
}
