import {
  createEmail,
  createUnverifiedProfessional,
  createVerifier,
  signIn,
} from '@rental/server/testing/factories/accounts';
import { createVerificationInput } from '@rental/server/testing/factories/verifications';
import { setCurrentTime } from '@rental/server/testing/test-server';

let moderation;

beforeAll(async () => {
  ({ moderation } = (await createVerifier()).api);
});

async function createSubmission(fields, submitter) {
  const professional = submitter ?? (await createUnverifiedProfessional());
  const input = { ...(await createVerificationInput(professional)), ...fields };
  return (await professional.api.verifications.submit(input)).id;
}

test('paging continues after the last submission of a page was decided', async () => {
  const ids = [];
  for (let index = 0; index < 32; index += 1) {
    ids.push(await createSubmission({ licenceRegion: 'Ontario' }));
  }
  const request = { status: 'pending', query: 'ontario' };

  const firstPage = await moderation.listVerifications(request);
  await moderation.approveVerification({ id: firstPage.nextCursor });
  const secondPage = await moderation.listVerifications({ ...request, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(ids);
  expect(secondPage).toMatchObject({ totalCount: 31, nextCursor: null });
});

describe('a search', () => {
  beforeAll(() => createSubmission({ legalName: 'Łucja Müller', licenceNumber: 'PL-77/104' }));

  test.each([
    ['muller LUCJA', 1],
    ['pl77104', 1],
    ['lucja schmidt', 0],
  ])('for "%s" finds %i submissions', async (query, expectedCount) => {
    expect((await moderation.listVerifications({ status: 'pending', query })).items).toHaveLength(expectedCount);
  });
});

describe('a review', () => {
  test('flags a licence number that another account submitted', async () => {
    await createSubmission({ licenceNumber: 'NY 10401' });
    const id = await createSubmission({ licenceNumber: 'ny-10401' });

    expect(await moderation.getVerification({ id })).toMatchObject({ isLicenceDuplicated: true });
  });

  test('shows an earlier submission as history, not as a duplicate', async () => {
    const professional = await createUnverifiedProfessional();
    const rejectedId = await createSubmission({ licenceNumber: 'TX-5' }, professional);
    await moderation.rejectVerification({ id: rejectedId, reason: 'Blurred' });

    const id = await createSubmission({ licenceNumber: 'TX-5' }, professional);

    expect(await moderation.getVerification({ id })).toMatchObject({
      refusals: [{ reason: 'Blurred' }],
      isLicenceDuplicated: false,
    });
  });

  test("names the professional's language", async () => {
    const professional = await signIn(createEmail(), {
      role: 'professional',
      displayName: 'Ana Sousa',
      language: 'es',
    });
    const id = await createSubmission({}, professional);

    expect(await moderation.getVerification({ id })).toMatchObject({ language: 'es' });
  });

  test('names the submission that follows it', async () => {
    await setCurrentTime('2027-01-09T12:00:00.000Z');
    const id = await createSubmission();
    const nextVerificationId = await createSubmission();

    expect(await moderation.getVerification({ id })).toMatchObject({ nextVerificationId });
  });
});
