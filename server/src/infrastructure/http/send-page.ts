import type { FastifyReply } from 'fastify';
import { renderTemplate } from '../templates';

/** The options of a route that serves a page, which the API docs omit. */
export const PAGE_ROUTE_OPTIONS = { schema: { hide: true } };

/** Sends a rendered template. No cache may store it, because a page can hold personal data. */
export function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .send(renderTemplate(templateName, data));
}
