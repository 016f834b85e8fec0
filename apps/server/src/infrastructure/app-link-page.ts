import { LANGUAGES, selectLanguage, type Language } from '@rental/domain/accounts';
import escapeHtml from 'escape-html';
import type { FastifyReply, FastifyRequest } from 'fastify';

const APP_LINK_PREFIX = 'rentalcompanion:/';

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

const buttonLabels: Record<Language, string> = {
  en: 'Open in Rental Companion',
  de: 'In Rental Companion öffnen',
  es: 'Abrir en Rental Companion',
};

interface AppLinkPage {
  /** The screen that the button opens, such as `/matches`. */
  appPath: string;
  title: string;
  message?: string;
  imagePath?: string;
}

export function getBrowserLanguage(request: FastifyRequest): Language {
  return selectLanguage(request.language([...LANGUAGES]) || 'en');
}

/** Mail clients and messengers link only web addresses, so a link to the app leads to this page and its button. */
export function sendAppLinkPage(
  reply: FastifyReply,
  { appPath, title, message, imagePath }: AppLinkPage,
): FastifyReply {
  const language = getBrowserLanguage(reply.request);
  return reply.header('vary', 'Accept-Language').type('text/html; charset=utf-8').send(`<!doctype html>
    <html lang="${language}">
    <meta name="viewport" content="width=device-width">
    <meta name="robots" content="noindex">
    <title>${escapeHtml(title)}</title>
    <style>${PAGE_STYLE}</style>
    ${imagePath ? `<img alt="" src="${escapeHtml(imagePath)}">` : ''}
    <h1>${escapeHtml(title)}</h1>
    ${message ? `<p>${escapeHtml(message)}</p>` : ''}
    <a href="${escapeHtml(APP_LINK_PREFIX + appPath)}">${buttonLabels[language]}</a>`);
}
