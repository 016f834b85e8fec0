import type { ColumnMapping, ImportDefaults, ImportField } from './schemas.ts';

/** A new listing needs its own address and rent. Everything else can come from the defaults. */
export function canCreateListings(mapping: ColumnMapping): boolean {
  return mapping.includes('addressLine') && mapping.includes('rent');
}

/** Gives `field` to the column at `columnIndex`, and takes it from the column that had it. */
export function assignField(mapping: ColumnMapping, columnIndex: number, field: ImportField | null): ColumnMapping {
  const nextMapping = mapping.map((mappedField) => (mappedField === field ? null : mappedField));
  nextMapping[columnIndex] = field;
  return nextMapping;
}

/** Lists the defaults that take effect under `mapping`, in the order in which the phone asks for them. */
export function listNeededDefaults(mapping: ColumnMapping): (keyof ImportDefaults)[] {
  const hasColumn = (...fields: ImportField[]): boolean => fields.some((field) => mapping.includes(field));
  const isLacking = (...fields: ImportField[]): boolean => canCreateListings(mapping) && !hasColumn(...fields);
  const needs: [keyof ImportDefaults, boolean][] = [
    ['country', isLacking('city', 'cityId') || (hasColumn('city') && !hasColumn('country'))],
    ['cityId', isLacking('city', 'cityId')],
    ['currency', hasColumn('rent', 'deposit', 'fees') && !hasColumn('currency')],
    ['rentPeriod', hasColumn('rent') && !hasColumn('rentPeriod')],
    ['areaUnit', hasColumn('size')],
    ['beds', isLacking('beds', 'rooms')],
    ['baths', isLacking('baths')],
    ['availableFrom', isLacking('availableFrom')],
    ['furnished', isLacking('furnished')],
    ['petsAllowed', isLacking('petsAllowed')],
  ];
  return needs.filter(([, isNeeded]) => isNeeded).map(([name]) => name);
}
