import type { FastifyPluginCallback } from 'fastify';
import { PAGE_ROUTE_OPTIONS, sendPage } from '../../../infrastructure/http/send-page';

export const REVIEW_PAGE_PATH = '/review-drafts';

/** Mail clients remove `frostcall://` links, so the email links to a page that holds one. */
export const reviewPagePlugin: FastifyPluginCallback = (app, _options, done) => {
  app.get(REVIEW_PAGE_PATH, PAGE_ROUTE_OPTIONS, (_request, reply) =>
    sendPage(reply, 'review-drafts', {}),
  );
  done();
};
