import type { Language } from '@rental/domain/accounts';
import type { Lease, LeaseParty, Parties } from '@rental/domain/leases';
import type { SyncChange } from '../../infrastructure/change-log.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import type { Database, Transaction } from '../../infrastructure/database/connection.ts';
import { deriveId } from '../../infrastructure/derive-id.ts';
import type { SealedPdf } from '../../infrastructure/media/sealed-pdf.ts';
import { findUser } from '../accounts/queries.ts';
import { storeDocument } from '../documents/store-document.ts';

// A document's name has at most 200 UTF-16 code units, and a character takes up to 2.
const MAX_NAME_CHARACTERS = 100;

type DocumentIds = Pick<Lease, `${LeaseParty}DocumentId`>;

/** Both parties get the same file, so its labels are in one language: the renter's. */
export async function getDocumentLanguage(database: Database, { renterId }: Parties): Promise<Language> {
  return (await findUser(database, renterId))?.language ?? 'en';
}

/** Stores the PDF for each party that has an account and no copy yet. Read `record` after `lockPartiesForUpdate`. */
export async function storePartyDocuments(
  context: AppContext,
  transaction: Transaction,
  record: { id: string } & Parties & DocumentIds,
  { title, ...pdf }: SealedPdf & { title: string },
): Promise<{ documentIds: DocumentIds; changes: SyncChange[] }> {
  const name = Array.from(title).slice(0, MAX_NAME_CHARACTERS).join('');
  const documentIds = { renterDocumentId: record.renterDocumentId, ownerDocumentId: record.ownerDocumentId };
  const changes: SyncChange[] = [];
  for (const party of ['renter', 'owner'] as const) {
    const user = await findUser(transaction, record[`${party}Id`]);
    if (user && documentIds[`${party}DocumentId`] === null) {
      const { document, change } = await storeDocument(context, transaction, {
        ...pdf,
        id: deriveId(context, 'party-document', record.id, party),
        ownerId: user.id,
        category: 'lease',
        mime: 'application/pdf',
        name,
      });
      documentIds[`${party}DocumentId`] = document.id;
      changes.push(change);
    }
  }
  return { documentIds, changes };
}
