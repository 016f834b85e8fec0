import { fetchPath } from '@rental/server/testing/factories/documents';
import { createActiveListing, createDraftListing } from '@rental/server/testing/factories/listings';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';

let owner;

beforeAll(async () => {
  owner = await createVerifiedProfessional();
});

async function fetchSharePage({ id }) {
  return (await fetchPath(`/listings/${id}`)).text();
}

test('the page of a shared listing links to the app', async () => {
  const listing = await createActiveListing(owner);

  expect(await fetchSharePage(listing)).toContain(`href="rentalcompanion://listings/${listing.id}"`);
});

test('markup in a title stays text', async () => {
  const listing = await createActiveListing(owner, { title: 'Loft <b>& garden' });

  expect(await fetchSharePage(listing)).toContain('<h1>Loft &lt;b&gt;&amp; garden</h1>');
});

test('the page shows nothing of a draft', async () => {
  const listing = await createDraftListing(owner, { title: 'Unannounced loft' });

  expect(await fetchSharePage(listing)).not.toContain('Unannounced loft');
});
