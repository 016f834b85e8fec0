import { randomUUID } from 'node:crypto';
import type { Listing } from '@rental/domain/listings';
import type { AppContext } from '../../src/infrastructure/context.ts';
import { buildDemoListing } from './build-listing.ts';
import { signInDemoUser, type DemoUser } from './demo-users.ts';
import type { Market } from './markets.ts';

export async function submitDemoVerification(professional: DemoUser, licenceRegion: string): Promise<{ id: string }> {
  return professional.api.verifications.submit({
    id: randomUUID(),
    legalName: professional.displayName,
    idDocFileId: await professional.createDocument('id', 'ID document'),
    selfieFileId: await professional.createDocument('id', 'Selfie'),
    licenceFileId: await professional.createDocument('other', 'Licence'),
    licenceNumber: `RE-${professional.random.pickInteger(100_000, 999_999)}`,
    licenceRegion,
  });
}

export async function createDemoAgent(context: AppContext, market: Market, verifier: DemoUser): Promise<DemoUser> {
  const identity = { email: market.agentEmail, displayName: market.agentName };
  const agent = await signInDemoUser(context, identity, 'professional');
  await verifier.api.moderation.approveVerification(await submitDemoVerification(agent, market.licenceRegion));
  return agent;
}

export async function publishDemoListings(
  agent: DemoUser,
  market: Market,
  listingCount: number,
  today: string,
): Promise<Listing[]> {
  // Each listing has its own cover. Sharing the other photos keeps the first start short.
  const sharedPhotoIds = [
    await agent.createPhoto('kitchen'),
    await agent.createPhoto('bedroom'),
    await agent.createPhoto('street'),
  ];
  const listings: Listing[] = [];
  while (listings.length < listingCount) {
    const coverId = await agent.createPhoto(
      agent.random.pickItem(['livingRoom', 'livingRoom', 'bedroom', 'kitchen', 'street']),
    );
    const fields = { ...buildDemoListing(agent.random, market, today), photoIds: [coverId, ...sharedPhotoIds] };
    const { id } = await agent.api.listings.create({ ...fields, id: randomUUID() });
    listings.push(await agent.api.listings.publish({ id }));
  }
  return listings;
}
