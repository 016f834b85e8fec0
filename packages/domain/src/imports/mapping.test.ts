import { assignField, listNeededDefaults } from './mapping.ts';

test('assignField takes a field from the column that had it', () => {
  expect(assignField(['rent', 'size', null], 2, 'rent')).toEqual([null, 'size', 'rent']);
});

test('a file with a city column needs a country but no city', () => {
  const mapping = ['addressLine', 'rent', 'city', 'rooms', 'baths', 'availableFrom', 'furnished', 'petsAllowed'];

  expect(listNeededDefaults(mapping)).toEqual(['country', 'currency', 'rentPeriod']);
});

test('a file that only updates rents needs only their units', () => {
  expect(listNeededDefaults(['reference', 'rent'])).toEqual(['currency', 'rentPeriod']);
});
