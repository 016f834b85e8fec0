import { getPhotoPath } from '@rental/contract';
import { formatMoney, Id } from '@rental/domain/values';
import type { FastifyInstance } from 'fastify';
import { getBrowserLanguage, sendAppLinkPage } from '../../infrastructure/app-link-page.ts';
import type { AppContext } from '../../infrastructure/context.ts';
import { findActiveListing } from './queries.ts';
import { sharePageTexts } from './texts.ts';

/** The page behind a shared link. It needs no session, so it leaves out the street address and the owner. */
export async function registerShareRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  server.get<{ Params: { id: string } }>('/listings/:id', async (request, reply) => {
    const { id } = request.params;
    if (!Id.allows(id)) {
      return reply.callNotFound();
    }
    const appPath = `/listings/${id}`;
    const language = getBrowserLanguage(request);
    const listing = await findActiveListing(context.database, id);
    if (!listing) {
      return sendAppLinkPage(reply.code(404), { appPath, title: sharePageTexts[language].unlisted });
    }
    const [coverPhotoId] = listing.photoIds;
    return sendAppLinkPage(reply, {
      appPath,
      title: listing.title,
      message: `${formatMoney(listing.rent, listing.currency, language)} · ${listing.city.name}`,
      imagePath: coverPhotoId && getPhotoPath(coverPhotoId, 'card'),
    });
  });
}
