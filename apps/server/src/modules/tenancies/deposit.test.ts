import { createEndingTenancy, createTenancy, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';

const cleaning = { label: 'Cleaning', amount: 9_000 };

let professional, renter, tenancy, payments;

function recordDeposit(heldAmount) {
  return professional.api.tenancies.recordDeposit({ id: tenancy.id, heldAmount, receivedDate: '2027-01-05' });
}

function setDeductions(fields) {
  return professional.api.tenancies.setDeductions({
    id: tenancy.id,
    deductions: [cleaning],
    arrearsDeduction: 0,
    ...fields,
  });
}

function acceptDeductions() {
  return renter.api.tenancies.acceptDeductions({ id: tenancy.id, revision: 1 });
}

function disputeDeductions() {
  return renter.api.tenancies.disputeDeductions({ id: tenancy.id, revision: 1, reason: 'It was clean.' });
}

function returnDeposit() {
  return professional.api.tenancies.returnDeposit({ id: tenancy.id, returnedDate: '2027-01-08' });
}

async function pullDeposit() {
  const [deposit] = await pullRecords(renter, 'deposits');
  return deposit;
}

describe('the deposit of 280000 of a running tenancy', () => {
  beforeEach(async () => {
    ({ professional, renter, tenancy } = await createTenancy({ offer: { deposit: 280_000 } }));
  });

  test('can be received in part', async () => {
    await recordDeposit(100_000);

    expect(await pullDeposit()).toMatchObject({ status: 'held', amount: 280_000, heldAmount: 100_000 });
  });

  test('is due again when it is corrected to zero', async () => {
    await recordDeposit(280_000);

    await recordDeposit(0);

    expect(await pullDeposit()).toMatchObject({ status: 'due', receivedDate: null });
  });

  test('cannot be exceeded', async () => {
    await expect(recordDeposit(280_001)).rejects.toMatchObject({ code: 'DEPOSIT_EXCEEDED' });
  });

  test('cannot be returned yet', async () => {
    await recordDeposit(280_000);

    await expect(returnDeposit()).rejects.toMatchObject({ code: 'INVALID_STATE' });
  });
});

describe('the held deposit of 280000 of an ending tenancy that owes 200000', () => {
  beforeEach(async () => {
    ({ professional, renter, tenancy, payments } = await createEndingTenancy({
      offer: { rent: 100_000, deposit: 280_000 },
    }));
  });

  test.each([
    ['DEDUCTIONS_EXCEED_DEPOSIT', { deductions: [{ label: 'Floor', amount: 80_001 }], arrearsDeduction: 200_000 }],
    ['DEDUCTION_EXCEEDS_BALANCE', { arrearsDeduction: 200_001 }],
  ])('refuses deductions with %s', async (code, fields) => {
    await expect(setDeductions(fields)).rejects.toMatchObject({ code });
  });

  test('keeps the acceptance when the same deductions are sent again', async () => {
    await setDeductions();
    await acceptDeductions();

    await setDeductions();

    expect(await pullDeposit()).toMatchObject({ response: 'accepted' });
  });

  test('needs a new response when the deductions change', async () => {
    await setDeductions();
    await acceptDeductions();

    await setDeductions({ arrearsDeduction: 1 });

    expect(await pullDeposit()).toMatchObject({ response: 'pending' });
  });

  test('refuses a response to deductions that have since changed', async () => {
    await setDeductions();
    await setDeductions({ arrearsDeduction: 1 });

    await expect(acceptDeductions()).rejects.toMatchObject({ code: 'DEDUCTIONS_CHANGED' });
  });

  test('refuses a dispute of accepted deductions', async () => {
    await setDeductions();
    await acceptDeductions();

    await expect(disputeDeductions()).rejects.toMatchObject({ code: 'INVALID_STATE' });
  });

  test('loses its deductions when the move-out is cancelled', async () => {
    await setDeductions({ arrearsDeduction: 1 });

    await professional.api.tenancies.recordMoveOut({ id: tenancy.id, moveOutDate: null });

    expect(await pullDeposit()).toMatchObject({ deductions: [], arrearsDeduction: 0, response: null });
  });

  test('can be disputed after its return', async () => {
    await setDeductions();
    await returnDeposit();

    await disputeDeductions();

    expect(await pullDeposit()).toMatchObject({ status: 'returned', disputeReason: 'It was clean.' });
  });

  test('pays the arrears once, even if the return is retried', async () => {
    await setDeductions({ arrearsDeduction: 150_000 });

    await Promise.all([returnDeposit(), returnDeposit()]);

    expect(await pullRecords(renter, 'tenancies')).toMatchObject([{ balance: 50_000, nextDueDate: '2027-03-01' }]);
  });

  test('cannot be kept for arrears that have since been paid', async () => {
    await setDeductions({ arrearsDeduction: 200_000 });
    await recordAmount(professional, payments[0], { amount: 100_000 });

    await expect(returnDeposit()).rejects.toMatchObject({ code: 'DEDUCTION_EXCEEDS_BALANCE' });
  });
});
