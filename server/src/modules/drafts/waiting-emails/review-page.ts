import type { FastifyPluginCallback } from 'fastify';
import { renderTemplate } from '../../../infrastructure/templates';

export const REVIEW_PAGE_PATH = '/review-drafts';

/** Mail clients remove `frostcall://` links, so the email links to a page that holds one. */
export const reviewPagePlugin: FastifyPluginCallback = (app, _options, done) => {
  app.get(REVIEW_PAGE_PATH, { schema: { hide: true } }, (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(renderTemplate('review-drafts', {})),
  );
  done();
};
