import type { FastifyInstance } from 'fastify';
import { getBrowserLanguage, sendAppLinkPage } from '../../infrastructure/app-link-page.ts';
import { notificationTexts } from './texts.ts';

const ROUTE_PREFIX = '/open';
const APP_PATH_PATTERN = /^(?:\/[\w-]+)+$/;

export function getEmailLink(publicUrl: string, appPath: string): string {
  return new URL(ROUTE_PREFIX + appPath, publicUrl).href;
}

/** The page behind an email's link. It needs no session, so it says nothing about the record. */
export async function registerEmailLinkRoute(server: FastifyInstance): Promise<void> {
  server.get<{ Params: { '*': string } }>(`${ROUTE_PREFIX}/*`, async (request, reply) => {
    const appPath = `/${request.params['*']}`;
    if (!APP_PATH_PATTERN.test(appPath)) {
      return reply.callNotFound();
    }
    return sendAppLinkPage(reply, { appPath, ...notificationTexts[getBrowserLanguage(request)].linkPage });
  });
}
