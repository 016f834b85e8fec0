import { randomUUID } from 'node:crypto';
import type { ApiInputs } from '@rental/contract';
import type { Listing } from '@rental/domain/listings';
import type { TestUser } from './accounts.ts';

type ReportInput = ApiInputs['moderation']['createReport'];

export function buildReportInput(listing: Listing): ReportInput {
  const details = 'They asked me to wire the deposit before a viewing.';
  return { id: randomUUID(), listingId: listing.id, subject: 'professional', reason: 'scam', details };
}

export async function createReport(renter: TestUser, listing: Listing): Promise<{ id: string }> {
  const input = buildReportInput(listing);
  await renter.api.moderation.createReport(input);
  return { id: input.id };
}
