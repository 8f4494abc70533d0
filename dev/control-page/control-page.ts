import { fileURLToPath } from 'node:url';
import formbody from '@fastify/formbody';
import { EVENT_TYPES } from '@frostcall/contract';
import { sites } from '@frostcall/server/modules/sites/schema';
import { StartupError } from '@frostcall/server/startup-error';
import { isNull } from 'drizzle-orm';
import { Eta } from 'eta';
import Fastify from 'fastify';
import type { Environment } from '../environment';
import { buildNwsFeature } from '../fakes/weather/nws-features';

const LISTED_RECORD_COUNT = 25;
const eta = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)) });

function listNewest<Item>(items: Item[]): (Item & { index: number })[] {
  return items
    .map((item, index) => ({ ...item, index }))
    .slice(-LISTED_RECORD_COUNT)
    .reverse();
}

/** Serves the page that issues weather alerts and shows what the fakes received. */
export async function startControlPage(
  { context, weather, pushes, smtp, webhooks }: Environment,
  port: number,
): Promise<{ url: string; close(): Promise<void> }> {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(formbody);

  app.get<{ Querystring: { recipient?: string } }>(
    '/',
    async ({ query: { recipient = '' } }, reply) => {
      const emails = smtp.emails
        .map((email, emailIndex) => ({ ...email, emailIndex }))
        .filter(email => email.to.join().includes(recipient));
      const html = eta.render('control-page', {
        sites: await context.db
          .select()
          .from(sites)
          .where(isNull(sites.archivedAt))
          .orderBy(sites.name),
        eventTypes: EVENT_TYPES.filter(eventType => eventType.group !== 'public'),
        recipient,
        pushes: listNewest(pushes),
        emails: listNewest(emails),
        posts: listNewest(webhooks.posts),
      });
      return reply.type('text/html; charset=utf-8').send(html);
    },
  );

  app.get<{ Params: { index: string } }>('/emails/:index', ({ params }, reply) => {
    const email = smtp.emails[Number(params.index)];
    return email ? reply.type('text/html; charset=utf-8').send(email.html) : reply.callNotFound();
  });

  app.post<{ Body: { event: string; zoneCodes: string } }>('/weather-alerts', ({ body }, reply) => {
    weather.nwsFeatures.push(
      buildNwsFeature({ event: body.event, zoneCodes: body.zoneCodes.split(',') }),
    );
    return reply.redirect('/#issued', 303);
  });

  const url = await app.listen({ host: '127.0.0.1', port }).catch((error: Error) => {
    throw new StartupError(
      `Cannot start the control page (${error.message}). Pass another --port.`,
    );
  });
  return { url, close: () => app.close() };
}
