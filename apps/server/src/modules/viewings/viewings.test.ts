import { createRenter } from '@rental/server/testing/factories/accounts';
import { createSubmittedApplication } from '@rental/server/testing/factories/applications';
import { cityIds, createActiveListing } from '@rental/server/testing/factories/listings';
import { prepareRenter } from '@rental/server/testing/factories/profiles';
import { createVerifiedProfessional } from '@rental/server/testing/factories/verifications';
import { bookSlot, createSlot } from '@rental/server/testing/factories/viewings';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer, setCurrentTime } from '@rental/server/testing/test-server';

const { context, mailer, runQueuedJobs, runScheduledJob } = getTestServer();
let owner;
let renter;
let listing;

beforeEach(async () => {
  [owner, renter] = await Promise.all([createVerifiedProfessional(), createRenter()]);
  listing = await createActiveListing(owner, { cityId: cityIds.toronto });
});

async function pullNotifications(user, type) {
  return (await pullRecords(user, 'notifications')).filter((notification) => notification.type === type);
}

async function getLatestCalendar({ email }) {
  await runQueuedJobs();
  return mailer.getMailsTo(email).findLast((mail) => mail.attachments).attachments[0].content;
}

test("a slot's time is read in the property's time zone", async () => {
  expect(await createSlot(owner, listing, { date: '2027-01-12', time: '17:30' })).toMatchObject({
    startsAt: '2027-01-12T22:30:00.000Z',
  });
});

test.each([
  [{ date: '2027-01-07' }, 'SLOT_NOT_IN_FUTURE'],
  [{ date: '2027-03-14', time: '02:30' }, 'SLOT_TIME_SKIPPED'],
  [{ videoUrl: 'tel:123456' }, 'BAD_REQUEST'],
])('refuses a slot with %j', async (fields, code) => {
  await expect(createSlot(owner, listing, fields)).rejects.toMatchObject({ code });
});

test('the video link is hidden until the slot is booked', async () => {
  await createSlot(owner, listing, { videoUrl: 'https://video.example.com/room' });

  const [openSlot] = await renter.api.viewings.listOpenSlots({ listingId: listing.id });

  expect(Object.keys(openSlot).sort()).toEqual(['endsAt', 'id', 'isVideo', 'startsAt', 'timeZone']);
});

test('concurrent bookings never pass the capacity', async () => {
  const slot = await createSlot(owner, listing, { capacity: 3 });
  const renters = await Promise.all(Array.from({ length: 12 }, () => createRenter()));

  const results = await Promise.all(renters.map((user) => bookSlot(user, slot).catch((error) => error.code)));

  expect(results.filter((result) => result === 'SLOT_UNAVAILABLE')).toHaveLength(9);
  expect(await pullRecords(owner, 'viewings')).toHaveLength(3);
});

test('moving a viewing frees its first slot', async () => {
  const [firstSlot, secondSlot] = [
    await createSlot(owner, listing),
    await createSlot(owner, listing, { time: '18:00' }),
  ];
  await bookSlot(renter, firstSlot);

  await bookSlot(renter, secondSlot);

  expect(await renter.api.viewings.listOpenSlots({ listingId: listing.id })).toMatchObject([{ id: firstSlot.id }]);
});

test('cancelling twice frees one place', async () => {
  const slot = await createSlot(owner, listing, { capacity: 2 });
  const [viewing] = [await bookSlot(renter, slot), await bookSlot(await createRenter(), slot)];

  await Promise.all([renter.api.viewings.cancel(viewing), renter.api.viewings.cancel(viewing)]);

  expect(await pullRecords(owner, 'viewingSlots')).toMatchObject([{ bookedCount: 1 }]);
});

test('a viewing that has taken place cannot be cancelled', async () => {
  const viewing = await bookSlot(renter, await createSlot(owner, listing));
  await setCurrentTime(viewing.endsAt);

  await expect(renter.api.viewings.cancel(viewing)).rejects.toMatchObject({ code: 'INVALID_STATE' });
});

test('both parties get a calendar file', async () => {
  await bookSlot(renter, await createSlot(owner, listing, { date: '2027-01-12', time: '17:30' }));

  expect(await getLatestCalendar(renter)).toContain('DTSTART:20270112T223000Z');
  expect(await getLatestCalendar(owner)).toContain('DTSTART:20270112T223000Z');
});

test("archiving the listing cancels the event in the renter's calendar", async () => {
  const { id } = await bookSlot(renter, await createSlot(owner, listing));

  await owner.api.listings.archive(listing);

  expect(await getLatestCalendar(renter)).toMatch(new RegExp(`UID:${id}.*SEQUENCE:1.*STATUS:CANCELLED`, 's'));
});

describe('an applicant', () => {
  beforeEach(async () => createSubmittedApplication(await prepareRenter(renter), listing));

  test('is notified once of several new slots', async () => {
    await createSlot(owner, listing, { time: '17:30' });
    await createSlot(owner, listing, { time: '18:00' });

    expect(await pullNotifications(renter, 'viewing_offered')).toMatchObject([{ path: `/book-viewing/${listing.id}` }]);
  });

  test('is notified again when a slot is added after the others have filled up', async () => {
    await bookSlot(await createRenter(), await createSlot(owner, listing, { capacity: 1 }));

    await createSlot(owner, listing, { time: '18:00' });

    expect(await pullNotifications(renter, 'viewing_offered')).toHaveLength(2);
  });

  test('who has booked is not notified again', async () => {
    await bookSlot(renter, await createSlot(owner, listing, { capacity: 1 }));

    await createSlot(owner, listing, { time: '18:00' });

    expect(await pullNotifications(renter, 'viewing_offered')).toHaveLength(1);
  });
});

describe('the reminder job', () => {
  let viewing;

  beforeEach(async () => {
    const slot = await createSlot(owner, listing, { date: '2027-01-12', time: '17:30', capacity: 2 });
    [viewing] = await Promise.all([bookSlot(renter, slot), bookSlot(await createRenter(), slot)]);
    await setCurrentTime('2027-01-12T20:00:00Z');
  });

  /** Holds the row lock that a cancellation takes. A job that waited for it would never finish. */
  function runJobWhileViewingIsLocked() {
    return context.database.transaction().execute(async (transaction) => {
      await transaction.selectFrom('viewing').select('id').where('id', '=', viewing.id).forNoKeyUpdate().execute();
      await runScheduledJob('send-viewing-reminders');
    });
  }

  test('reminds each party once', async () => {
    await runScheduledJob('send-viewing-reminders');
    await runScheduledJob('send-viewing-reminders');

    expect(await pullNotifications(renter, 'viewing_soon')).toHaveLength(1);
    expect(await pullNotifications(owner, 'viewing_soon')).toHaveLength(1);
  });

  test('skips a locked viewing', async () => {
    await runJobWhileViewingIsLocked();

    expect(await pullNotifications(renter, 'viewing_soon')).toEqual([]);
  });

  test('finds a skipped viewing on its next run', async () => {
    await runJobWhileViewingIsLocked();

    await runScheduledJob('send-viewing-reminders');

    expect(await pullNotifications(renter, 'viewing_soon')).toHaveLength(1);
  });
});
