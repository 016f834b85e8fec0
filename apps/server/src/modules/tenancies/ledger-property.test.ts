import { createRentSchedule, sumAmounts } from '@rental/domain/tenancies';
import { addDays } from '@rental/domain/values';
import { createTenancy, pullPayments, recordAmount } from '@rental/server/testing/factories/tenancies';
import { pullRecords } from '@rental/server/testing/pull-records';
import * as fc from 'fast-check';

jest.setTimeout(120_000);

const terms = { startDate: '2027-02-10', endDate: '2027-06-20' };

const offerArbitrary = fc.record({
  rent: fc.integer({ min: 1, max: 300_000 }),
  dueDay: fc.integer({ min: 1, max: 28 }),
});
const commandArbitrary = fc.record({
  name: fc.constantFrom('record', 'record', 'reverse', 'moveOut'),
  index: fc.nat(),
  amount: fc.integer({ min: 1, max: 300_000 }),
  dayOffset: fc.nat(130),
});

/** Runs a command on the server, and applies it to `model`, which holds the end date and the unreversed entries. */
async function runCommand({ professional, tenancy, payments }, model, { name, index, amount, dayOffset }) {
  if (name === 'record') {
    const id = await recordAmount(professional, payments[index % payments.length], { amount });
    model.entries.push({ id, amount });
  } else if (name === 'moveOut') {
    model.endDate = addDays(terms.startDate, dayOffset);
    await professional.api.tenancies.recordMoveOut({ id: tenancy.id, moveOutDate: model.endDate });
  } else if (model.entries.length > 0) {
    const [{ id }] = model.entries.splice(index % model.entries.length, 1);
    await professional.api.tenancies.reverseEntry({ id });
  }
}

test.each(['JPY', 'EUR', 'KWD'])(
  'after any entries, reversals and early ends, the balance in %s is charged minus received',
  async (currency) => {
    const commandsArbitrary = fc.array(commandArbitrary, { minLength: 8, maxLength: 12 });
    const property = fc.property(offerArbitrary, commandsArbitrary, async (offer, commands) => {
      const scenario = await createTenancy({ listing: { currency }, offer: { ...terms, ...offer } });
      const model = { endDate: terms.endDate, entries: [] };
      for (const command of commands) {
        await runCommand(scenario, model, command);

        const schedule = createRentSchedule({ ...terms, ...offer, endDate: model.endDate });
        const expectedBalance =
          sumAmounts(schedule.map(({ amount }) => amount)) - sumAmounts(model.entries.map(({ amount }) => amount));
        const payments = await pullPayments(scenario.renter, scenario.tenancy);
        expect(await pullRecords(scenario.renter, 'tenancies')).toMatchObject([{ currency, balance: expectedBalance }]);
        expect(sumAmounts(payments.map(({ balance }) => Math.abs(balance)))).toBe(Math.abs(expectedBalance));
      }
    });

    await fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
  },
);
