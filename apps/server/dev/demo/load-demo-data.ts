import { addDays, getCalendarDate } from '@rental/domain/values';
import { runOnce } from 'graphile-worker';
import type { AppContext } from '../../src/infrastructure/context.ts';
import { createTaskList } from '../../src/infrastructure/jobs.ts';
import { createJobLogger } from '../../src/infrastructure/logger.ts';
import { jobs } from '../../src/jobs.ts';
import { createVerifier } from '../../src/modules/accounts/create-verifier.ts';
import { findUserByEmail } from '../../src/modules/accounts/queries.ts';
import { demoAccounts } from './demo-accounts.ts';
import { exchangeDemoMessages, offerDemoViewings } from './demo-activity.ts';
import { sendDemoLease, startDemoTenancy } from './demo-leases.ts';
import { createDemoAgent, publishDemoListings, submitDemoVerification } from './demo-professionals.ts';
import { createDemoRenter } from './demo-renters.ts';
import { signInDemoUser } from './demo-users.ts';
import { berlinMarket, otherMarkets } from './markets.ts';

const BERLIN_LISTING_COUNT = 38;
const OTHER_LISTING_COUNT = 16;

/** Runs the jobs that the demo data has queued, without printing their mail. */
function runJobsSilently(context: AppContext): Promise<void> {
  const taskList = createTaskList({ ...context, mailer: { send: async () => undefined } }, jobs);
  return runOnce({ pgPool: context.pool, taskList, logger: createJobLogger(context.logger), noHandleSignals: true });
}

/** Does nothing if the database has the demo data. */
export async function loadDemoData(context: AppContext): Promise<void> {
  const { email, displayName } = demoAccounts.verifier;
  if (await findUserByEmail(context.database, email)) {
    return;
  }
  const today = getCalendarDate(context.clock.now(), 'Europe/Berlin');
  const verifier = await signInDemoUser(context, await createVerifier(context, { email, displayName }));
  await submitDemoVerification(await signInDemoUser(context, demoAccounts.newAgent, 'professional'), 'Hamburg');
  await Promise.all(
    otherMarkets.map(async (market) =>
      publishDemoListings(await createDemoAgent(context, market, verifier), market, OTHER_LISTING_COUNT, today),
    ),
  );

  const agent = await createDemoAgent(context, berlinMarket, verifier);
  const listings = await publishDemoListings(agent, berlinMarket, BERLIN_LISTING_COUNT, today);
  const [appliedListing, offeredListing, letListing] = listings;
  if (!appliedListing || !offeredListing || !letListing) {
    throw new Error(`BERLIN_LISTING_COUNT must be at least 3, received ${BERLIN_LISTING_COUNT}`);
  }
  await runJobsSilently(context);

  await createDemoRenter(context, demoAccounts.searcher, today);
  const applicant = await createDemoRenter(context, demoAccounts.applicant, today);
  const signer = await createDemoRenter(context, demoAccounts.signer, today);
  const tenant = await createDemoRenter(context, demoAccounts.tenant, today);

  await offerDemoViewings(agent, listings, today);
  await exchangeDemoMessages(agent, applicant, appliedListing);
  await applicant.applyTo(appliedListing);
  await sendDemoLease({ agent, renter: signer, listing: offeredListing }, addDays(today, 45));
  await startDemoTenancy({ agent, renter: tenant, listing: letListing }, today);
  await runJobsSilently(context);
}
