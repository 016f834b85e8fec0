import * as fc from 'fast-check';
import { allocateAmount, calculateBalances, sumAmounts } from './ledger.ts';

function getBalances(receivedAmounts) {
  const payments = receivedAmounts.map((receivedAmount) => ({ amount: 100, isCancelled: false, receivedAmount }));
  return calculateBalances(payments).map(({ balance }) => balance);
}

test('an overpayment covers the oldest unpaid payment first', () => {
  expect(getBalances([40, 180, 0])).toEqual([0, 0, 80]);
});

test('an overpayment that nothing needs stays as credit', () => {
  expect(getBalances([100, 130])).toEqual([0, -30]);
});

test('any balances add up to charged minus received', async () => {
  const paymentArbitrary = fc.record({ amount: fc.nat(), isCancelled: fc.boolean(), receivedAmount: fc.integer() });
  const property = fc.property(fc.array(paymentArbitrary), (payments) => {
    const chargedAmount = sumAmounts(payments.filter(({ isCancelled }) => !isCancelled).map(({ amount }) => amount));
    const receivedAmount = sumAmounts(payments.map((payment) => payment.receivedAmount));

    expect(sumAmounts(calculateBalances(payments).map(({ balance }) => balance))).toBe(chargedAmount - receivedAmount);
  });

  await fc.assert(property, { seed: 1 });
});

test('an amount is allocated in order, up to each balance', () => {
  const payments = ['first', 'second', 'third'].map((id) => ({ id, balance: 100 }));

  expect(allocateAmount(130, payments)).toEqual([
    { paymentId: 'first', amount: 100 },
    { paymentId: 'second', amount: 30 },
  ]);
});
