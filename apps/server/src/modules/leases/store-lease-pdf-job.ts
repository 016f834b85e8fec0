import { appendSyncChanges } from '../../infrastructure/change-log.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { lockPartiesForUpdate } from '../accounts/queries.ts';
import { createLeasePdfData } from './lease-pdf-data.ts';
import { getDocumentLanguage, storePartyDocuments } from './party-documents.ts';
import { createLeaseChange, getPartyLease, updateLease } from './queries.ts';
import { listLeaseSignatures } from './signature-queries.ts';

/** Puts the sealed PDF of a fully signed lease in both Vaults. */
export const storeLeasePdfJob: Job<{ leaseId: string; ownerId: string }> = {
  name: 'store-lease-pdf',
  async run(context, { leaseId, ownerId }) {
    const { database, media, clock } = context;
    const lease = await getPartyLease(database, leaseId, ownerId);
    const language = await getDocumentLanguage(database, lease);
    const data = createLeasePdfData(lease, await listLeaseSignatures(database, leaseId), language);
    const seal = { certificate: context.getSealCertificate(), signingTime: clock.now() };
    const pdf = { ...(await media.run('renderLease', { data, seal })), title: data.title };

    await database.transaction().execute(async (transaction) => {
      await lockPartiesForUpdate(transaction, lease);
      const currentLease = await getPartyLease(transaction, leaseId, ownerId);
      const { documentIds, changes } = await storePartyDocuments(context, transaction, currentLease, pdf);
      await updateLease(transaction, leaseId, documentIds);
      await appendSyncChanges(transaction, [...changes, createLeaseChange(lease)]);
    });
  },
};
