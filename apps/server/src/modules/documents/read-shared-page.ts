import { getCalendarDate } from '@rental/domain/values';
import { requireFound } from '../../infrastructure/api-error.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { formatDate } from '../../infrastructure/media/pdf-format.ts';
import { findUser } from '../accounts/queries.ts';
import { findUsableGrant } from './grant-queries.ts';
import { getDocument } from './queries.ts';
import { readPage } from './read-preview.ts';
import { documentTexts } from './texts.ts';

/** Checks the grant on every request, so that the end of access also ends the URLs that were already issued. */
export async function readSharedPage(
  context: AppContext,
  { viewerId, documentId, pageIndex }: { viewerId: string; documentId: string; pageIndex: number },
): Promise<Uint8Array> {
  const { database, clock, media } = context;
  const viewer = requireFound(await findUser(database, viewerId), 'Document', documentId);
  const grant = requireFound(await findUsableGrant(database, documentId, viewer), 'Document', documentId);
  const image = await readPage(context, await getDocument(database, documentId), pageIndex);
  const lines = [
    viewer.displayName,
    grant.listingTitle ?? documentTexts[viewer.language].verificationWatermark,
    formatDate(getCalendarDate(clock.now(), 'UTC'), viewer.language),
  ];
  return media.run('applyWatermark', { image, lines });
}
