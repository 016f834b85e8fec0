import type { RentPeriod } from '@rental/domain/imports';
import type { Amenity, AreaUnit, Building } from '@rental/domain/listings';
import { COUNTRY_CODES } from '@rental/domain/values';
import { createSearchKey } from '../../cities/search-key.ts';

export const FILE_LANGUAGES = ['en', 'de', 'es', 'fr'];

/** Returns a function that finds a value by itself or by one of its comma-separated synonyms, in any case or accents. */
export function createLookup<Value extends string>(
  synonyms: Record<Value, string>,
): (text: string) => Value | undefined {
  const valueByKey = new Map<string, Value>();
  for (const value in synonyms) {
    [value, ...synonyms[value].split(',')].forEach((word) => valueByKey.set(createSearchKey(word), value));
  }
  return (text) => valueByKey.get(createSearchKey(text));
}

export const findYesOrNo = createLookup({
  yes: 'y, true, t, 1, x, ja, j, wahr, sí, verdadero, oui, vrai, furnished, fully furnished, möbliert, amueblado, meublé, allowed, pets allowed, erlaubt',
  no: 'n, false, f, 0, none, nein, falsch, falso, non, faux, unfurnished, unmöbliert, sin amueblar, non meublé, not allowed, no pets, nicht erlaubt',
});

export const findKeyword = createLookup({
  studio: 'bachelor, bedsit, estudio',
  now: 'immediate, immediately, available now, today, sofort, ab sofort, inmediata, inmediato, ya, immédiat, immédiatement, de suite',
});

export const findLaundry = createLookup<Building['laundry']>({
  in_unit: 'in suite, in der wohnung, en la vivienda, dans le logement',
  shared: 'in building, on site, gemeinschaftlich, compartida, commune',
  none: 'no, nein, keine, non',
});

export const findAmenity = createLookup<Amenity>({
  balcony: 'balkon, balcón',
  garden: 'garten, jardín',
  parking: 'garage, stellplatz, garaje, aparcamiento',
  bike_storage: 'fahrradkeller, local à vélos',
  dishwasher: 'geschirrspüler, spülmaschine, lavavajillas, lave-vaisselle',
  air_conditioning: 'ac, klimaanlage, aire acondicionado, climatisation',
  heating: 'heizung, calefacción, chauffage',
  internet: 'wifi, wlan, internet access',
  storage: 'keller, trastero, cave',
  gym: 'fitness, gimnasio, salle de sport',
  concierge: 'doorman, portero, gardien',
  step_free: 'wheelchair access, barrierefrei, accesible',
});

const countryNames = FILE_LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
const countryAliases: Record<string, string[]> = {
  AE: ['UAE'],
  GB: ['UK', 'England', 'Scotland', 'Wales'],
  US: ['USA'],
};

function listCountryNames(code: string): string {
  return [...countryNames.map((names) => names.of(code)), ...(countryAliases[code] ?? [])].join();
}

export const findCountry = createLookup(
  Object.fromEntries(COUNTRY_CODES.map((code) => [code, listCountryNames(code)])),
);

type UnitFinder<Unit> = (text: string) => { unit: Unit; remainingText: string } | undefined;

/** Returns a function that finds a unit written as whole words, with the "per" or slash before it. */
function createUnitFinder<Unit>(sources: [Unit, RegExp][]): UnitFinder<Unit> {
  const patterns = sources.map(([unit, { source }]) => ({
    unit,
    pattern: new RegExp(`(?:/ ?|(?<!\\p{L})(?:(?:per|pro|par|por|al?|im) )?)(?:${source})(?!\\p{L})\\.?`, 'iu'),
  }));
  return (text) => {
    const match = patterns.find(({ pattern }) => pattern.test(text));
    return match && { unit: match.unit, remainingText: text.replace(match.pattern, '').trim() };
  };
}

export const findRentPeriod = createUnitFinder<RentPeriod>([
  ['week', /p[./]?w|wk|week(?:ly)?|woche|wöchentlich|semanal?|semaine|hebdomadaire/],
  ['month', /pcm|p[./]?m|mo|mth|month(?:ly)?|monat(?:lich)?|mtl|mes|mensual|mois|mensuel/],
  ['year', /p[./]?a|yr|year(?:ly)?|annum|annual(?:ly)?|jahr(?:esmiete)?|jährlich|año|anual|an|annuel/],
]);

export const findAreaUnit = createUnitFinder<AreaUnit>([
  ['squareFeet', /(?:sq|square)[. _]{0,2}(?:ft|feet|foot)|ft[²2]|sf/],
  ['squareMetres', /(?:sq|square)[. _]{0,2}(?:m|met(?:re|er)s?)|m[²2]|qm/],
]);
