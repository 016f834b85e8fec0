import { randomUUID } from 'node:crypto';
import type { Lease } from '@rental/domain/leases';
import type { Listing } from '@rental/domain/listings';
import { Payment } from '@rental/domain/tenancies';
import { addDays, getLatestDate } from '@rental/domain/values';
import type { DemoRenter } from './demo-renters.ts';
import type { DemoUser } from './demo-users.ts';

interface Parties {
  agent: DemoUser;
  renter: DemoRenter;
  listing: Listing;
}

/** Sends a one-year lease that starts on the first of the month of `date`. */
export async function sendDemoLease({ agent, renter, listing }: Parties, date: string): Promise<Lease> {
  const application = await renter.applyTo(listing);
  await agent.api.applications.shortlist({ id: application.id });
  const [year, month] = date.split('-');
  const offer = {
    startDate: `${year}-${month}-01`,
    endDate: addDays(`${Number(year) + 1}-${month}-01`, -1),
    rent: listing.rent,
    deposit: listing.deposit,
    dueDay: 1,
    additionalTerms: '',
    templateId: null,
    defaultTemplateLanguage: 'en' as const,
  };
  return agent.api.leases.send({ id: randomUUID(), applicationId: application.id, offer });
}

/** Creates a tenancy that began three months ago, with its deposit held and half of the latest rent unpaid. */
export async function startDemoTenancy(parties: Parties, today: string): Promise<void> {
  const { agent, renter } = parties;
  const { id, textHash, deposit, startDate } = await sendDemoLease(parties, addDays(today, -90));
  for (const { api, displayName } of [renter, agent]) {
    await api.leases.sign({
      id,
      textHash,
      name: displayName,
      path: null,
      timeZone: 'Europe/Berlin',
      hasConsented: true,
    });
  }

  const { changes } = await renter.api.sync.pull({});
  for (const change of changes.filter(({ collection }) => collection === 'deposits')) {
    await agent.api.tenancies.recordDeposit({ id: change.id, heldAmount: deposit, receivedDate: startDate });
  }
  const pastPayments = changes
    .filter(({ collection }) => collection === 'payments')
    .map(({ record }) => Payment.assert(record))
    .filter(({ dueDate }) => dueDate < today);
  const latestDueDate = getLatestDate(...pastPayments.map(({ dueDate }) => dueDate));
  for (const { id: paymentId, amount, dueDate } of pastPayments) {
    await agent.api.tenancies.recordAmount({
      id: randomUUID(),
      paymentId,
      amount: dueDate === latestDueDate ? Math.round(amount / 2) : amount,
      receivedDate: dueDate,
      note: 'Bank transfer',
    });
  }
}
