import { randomUUID } from 'node:crypto';
import { createDocument } from '@rental/server/testing/factories/documents';
import { buildEntry, createTenancy, pullPayments, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import { getTestServer } from '@rental/server/testing/test-server';

let professional;
let renter;
let tenancy;
let payments;

beforeEach(async () => {
  const offer = { startDate: '2027-02-01', endDate: '2027-03-31', rent: 100_000, dueDay: 1 };
  ({ professional, renter, tenancy, payments } = await createTenancy({ offer }));
});

function markFirstPaymentReceived() {
  return professional.api.tenancies.markReceived({ id: randomUUID(), paymentId: payments[0].id });
}

function addCharge(id = randomUUID()) {
  return professional.api.tenancies.addCharge({
    id,
    tenancyId: tenancy.id,
    note: 'Spare key',
    amount: 2_500,
    dueDate: '2027-02-10',
  });
}

test('marking a payment as received settles its balance', async () => {
  expect(await markFirstPaymentReceived()).toMatchObject({ amount: 100_000, balance: 0, paidAt: expect.any(String) });
});

test('concurrent requests record a payment once', async () => {
  await Promise.all(Array.from({ length: 6 }, markFirstPaymentReceived));

  expect(await pullPayments(renter, tenancy)).toMatchObject([{ balance: 0 }, { balance: 100_000 }]);
});

test("an incremental sync brings the tenancy's new balance", async () => {
  const { cursor } = await renter.api.sync.pull({});

  await markFirstPaymentReceived();

  const { changes } = await renter.api.sync.pull({ cursor });
  expect(changes.find(({ id }) => id === tenancy.id).record).toMatchObject({
    balance: 100_000,
    nextDueDate: '2027-03-01',
  });
});

test('an incremental sync brings only the payment that changed', async () => {
  const { cursor } = await renter.api.sync.pull({});
  await markFirstPaymentReceived();

  const { changes } = await renter.api.sync.pull({ cursor });

  expect(changes.filter(({ collection }) => collection === 'payments')).toMatchObject([{ id: payments[0].id }]);
});

test.each(['UPDATE ledger_entry SET amount = 1', 'DELETE FROM ledger_entry'])(
  'PostgreSQL refuses %s',
  async (statement) => {
    await markFirstPaymentReceived();

    await expect(getTestServer().context.pool.query(statement)).rejects.toMatchObject({
      message: 'ledger_entry is append-only',
    });
  },
);

test('a retried charge is added once', async () => {
  const { id } = await addCharge();

  await addCharge(id);

  expect((await pullPayments(renter, tenancy)).map(({ amount }) => amount)).toEqual([100_000, 2_500, 100_000]);
});

test.each([
  ['payment_received', markFirstPaymentReceived],
  ['charge_added', addCharge],
])('the renter gets a %s notification', async (type, sendRequest) => {
  const payment = await sendRequest();

  expect(await pullRecords(renter, 'notifications')).toContainEqual(
    expect.objectContaining({ type, path: `/payments/${payment.id}` }),
  );
});

test('a retried partial amount is recorded once', async () => {
  const entry = { ...buildEntry({ amount: 40_000 }), paymentId: payments[0].id };
  await professional.api.tenancies.recordAmount(entry);

  expect(await professional.api.tenancies.recordAmount(entry)).toMatchObject({ balance: 60_000, paidAt: null });
});

test('a back-dated entry keeps its date', async () => {
  await recordAmount(professional, payments[0], { receivedDate: '2026-12-30' });

  expect(await pullRecords(renter, 'ledgerEntries')).toMatchObject([{ receivedDate: '2026-12-30' }]);
});

test('an entry cannot be dated tomorrow', async () => {
  await expect(recordAmount(professional, payments[0], { receivedDate: '2027-01-09' })).rejects.toMatchObject({
    code: 'DATE_IN_FUTURE',
  });
});

describe('an entry that was reversed by two concurrent requests', () => {
  let entries;

  beforeEach(async () => {
    const id = await recordAmount(professional, payments[0], { amount: 100_000 });
    await Promise.all([
      professional.api.tenancies.reverseEntry({ id }),
      professional.api.tenancies.reverseEntry({ id }),
    ]);
    entries = (await pullRecords(renter, 'ledgerEntries')).sort((left, right) => right.amount - left.amount);
  });

  test('stays in the ledger beside one reversal', () => {
    expect(entries).toMatchObject([
      { kind: 'received', amount: 100_000, isReversed: true },
      { kind: 'reversal', amount: -100_000 },
    ]);
  });

  test('no longer counts', async () => {
    expect(await pullPayments(renter, tenancy)).toEqual(payments);
  });

  test('cannot be restored by reversing the reversal', async () => {
    await expect(professional.api.tenancies.reverseEntry({ id: entries[1].id })).rejects.toMatchObject({
      code: 'INVALID_STATE',
    });
  });
});

test('what was received for a cancelled charge goes toward the rent', async () => {
  const charge = await addCharge();
  await recordAmount(professional, charge, { amount: 1_000 });

  await professional.api.tenancies.cancelCharge({ id: charge.id });

  expect((await pullPayments(renter, tenancy)).map(({ balance }) => balance)).toEqual([99_000, 0, 100_000]);
});

test('rent cannot be cancelled as a charge', async () => {
  await expect(professional.api.tenancies.cancelCharge({ id: payments[0].id })).rejects.toMatchObject({
    code: 'INVALID_STATE',
  });
});

describe('a receipt', () => {
  let documentId;

  function attachReceipt(id) {
    return renter.api.tenancies.attachReceipt({ paymentId: payments[0].id, documentId: id });
  }

  beforeEach(async () => {
    documentId = (await createDocument(renter, { name: 'Transfer' })).id;
    await attachReceipt(documentId);
  });

  test('leaves the payment unpaid', async () => {
    expect(await pullPayments(renter, tenancy)).toEqual(payments);
  });

  test('notifies the owner once, even if it is retried', async () => {
    await attachReceipt(documentId);

    const notifications = await pullRecords(professional, 'notifications');
    expect(notifications.filter(({ type }) => type === 'receipt_attached')).toHaveLength(1);
  });

  test('stays with the owner when the renter deletes the document', async () => {
    await renter.api.documents.delete({ id: documentId });

    const [receipt] = await pullRecords(professional, 'receipts');
    expect(await professional.api.documents.getPages({ id: receipt.documentId })).toMatchObject({ name: 'Transfer' });
  });

  test("cannot be someone else's document", async () => {
    const { id } = await createDocument(professional);

    await expect(attachReceipt(id)).rejects.toMatchObject({ code: 'NOT_FOUND' });
  });
});
