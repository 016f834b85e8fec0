import fastifyAccepts from '@fastify/accepts';
import { getPhotoPath } from '@rental/contract';
import { LANGUAGES, selectLanguage, type Language } from '@rental/domain/accounts';
import type { Listing } from '@rental/domain/listings';
import { formatMoney, Id } from '@rental/domain/values';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../infrastructure/context.ts';
import { findActiveListing } from './queries.ts';
import { sharePageTexts } from './texts.ts';

const PAGE_STYLE = `
  :root { color-scheme: light dark }
  body { max-width: 28rem; margin: 1rem auto; padding: 0 1rem; font: 1rem/1.5 system-ui; overflow-wrap: anywhere }
  h1 { font-size: 1.375rem; line-height: 1.25 }
  img { width: 100%; aspect-ratio: 3 / 2; object-fit: cover; border-radius: 1rem }
  a {
    display: block; padding: 1rem; border-radius: 0.75rem; background: #096b66; color: #fff;
    font-weight: 600; text-align: center; text-decoration: none
  }
`;

// The page needs no session, so it leaves out the street address and the owner.
function renderListing({ title, rent, currency, city, photoIds: [coverPhotoId] }: Listing, language: Language): string {
  return `${coverPhotoId ? `<img alt="" src="${getPhotoPath(coverPhotoId, 'card')}">` : ''}
    <h1>${escapeHtml(title)}</h1>
    <p>${escapeHtml(`${formatMoney(rent, currency, language)} · ${city.name}`)}</p>`;
}

/** Messengers link only web addresses, so a shared link leads to this page, which opens the app. */
export async function registerShareRoute(server: FastifyInstance, context: AppContext): Promise<void> {
  await server.register(fastifyAccepts);
  server.get<{ Params: { id: string } }>('/listings/:id', async (request, reply) => {
    const { id } = request.params;
    if (!Id.allows(id)) {
      return reply.callNotFound();
    }
    const listing = await findActiveListing(context.database, id);
    const language = selectLanguage(request.language([...LANGUAGES]) || 'en');
    const texts = sharePageTexts[language];
    reply.header('vary', 'Accept-Language');
    return reply.code(listing ? 200 : 404).type('text/html; charset=utf-8').send(`<!doctype html>
      <html lang="${language}">
      <meta name="viewport" content="width=device-width">
      <meta name="robots" content="noindex">
      <title>${escapeHtml(listing?.title ?? 'Rental Companion')}</title>
      <style>${PAGE_STYLE}</style>
      ${listing ? renderListing(listing, language) : `<h1>${texts.unlisted}</h1>`}
      <a href="rentalcompanion://listings/${id}">${texts.openApp}</a>`);
  });
}
