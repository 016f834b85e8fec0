import { buildApplicationInput, createApplicationScenario } from '@rental/server/testing/factories/applications';
import { createActiveListing } from '@rental/server/testing/factories/listings';
import { prepareRenter } from '@rental/server/testing/factories/profiles';
import { describeRouteAccess } from '@rental/server/testing/route-access';

async function createFormInput({ renter, professional }) {
  return buildApplicationInput(await prepareRenter(renter), await createActiveListing(professional));
}

async function createApplicationInput(parties) {
  const { id, listingId } = (await createApplicationScenario(parties)).application;
  return { id, ids: [id], listingId, text: 'Call back on Monday' };
}

describeRouteAccess('applications', {
  saveDraft: { allowed: ['renter'], createInput: createFormInput },
  submit: { allowed: ['renter'], createInput: createFormInput },
  withdraw: { allowed: ['renter'], createInput: createApplicationInput },
  markViewed: { allowed: ['professional'], createInput: createApplicationInput },
  shortlist: { allowed: ['professional'], createInput: createApplicationInput },
  decline: { allowed: ['professional'], createInput: createApplicationInput },
  saveNote: { allowed: ['professional'], createInput: createApplicationInput },
});
