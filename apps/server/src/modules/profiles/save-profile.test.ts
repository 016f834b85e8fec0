import { createRenter } from '@rental/server/testing/factories/accounts';
import { buildProfileFacts } from '@rental/server/testing/factories/profiles';
import { pullRecords } from '@rental/server/testing/pull-records';

let renter;

beforeEach(async () => {
  renter = await createRenter('Rita');
});

const saveProfile = (overrides) => renter.api.profiles.save(buildProfileFacts(overrides));

test('a partial profile syncs with the completeness that the server calculates', async () => {
  await saveProfile({ dob: null, phone: '', employer: ' ', bio: '', completeness: 100 });

  expect(await pullRecords(renter, 'profiles')).toMatchObject([{ completeness: 56 }]);
});

test('the legal name becomes the display name', async () => {
  await saveProfile({ legalName: 'Rita Adaeze Okafor' });

  expect(await pullRecords(renter, 'users')).toMatchObject([{ displayName: 'Rita Adaeze Okafor' }]);
});

test('a blank legal name keeps the display name', async () => {
  await saveProfile({ legalName: '' });

  expect(await pullRecords(renter, 'users')).toMatchObject([{ displayName: 'Rita' }]);
});

test.each([
  ['bio', 'x'.repeat(501), 'BAD_REQUEST'],
  ['phone', '12345', 'BAD_REQUEST'],
  ['occupants', 0, 'BAD_REQUEST'],
  ['dob', '2031-01-01', 'BIRTH_DATE_NOT_PAST'],
])('an invalid %s is refused', async (field, value, code) => {
  await expect(saveProfile({ [field]: value })).rejects.toMatchObject({ code });
});
