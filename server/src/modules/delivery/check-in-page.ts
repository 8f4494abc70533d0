import { randomUUID } from 'node:crypto';
import { checkInInputSchema, LIMITS, type SentAlert } from '@frostcall/contract';
import { and, eq } from 'drizzle-orm';
import type { FastifyPluginCallback, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_ROUTE_OPTIONS, sendPage } from '../../infrastructure/http/send-page';
import { users } from '../account/schema';
import { alerts } from '../alerts/schema';
import { getAlert } from '../alerts/sent-alerts';
import type { Actor } from '../auth/caller';
import { hasAccess } from '../auth/sessions';
import { buildEmailContent } from '../channels/messages/email-content';
import { buildAlertMessage } from '../channels/messages/message';
import { recordCheckIn } from '../check-ins/record-check-in';
import { memberships } from '../memberships/schema';
import { isActiveSiteMember } from '../memberships/site-members';
import { organizations } from '../organizations/schema';
import { CHECK_IN_LINK_LIFETIME_DAYS, CHECK_IN_PATH, verifyCheckInToken } from './check-in-link';

interface LinkHolder {
  actor: Actor;
  displayName: string;
  alert: SentAlert;
}

interface PageRoute {
  Params: { token: string };
}

const formSchema = z
  .object({
    response: z.string().optional(),
    // A browser counts a line break as one character and submits it as two.
    note: z
      .string()
      .transform(note => note.replaceAll('\r\n', '\n'))
      .optional(),
  })
  .catch({});

/** Undefined when the link is invalid, or its member has lost access to the alert. */
async function findLinkHolder(context: Context, token: string): Promise<LinkHolder | undefined> {
  const link = verifyCheckInToken(context, token);
  if (!link) return undefined;
  const [row] = await context.db
    .select({
      displayName: users.displayName,
      userId: users.id,
      membershipId: memberships.id,
      orgId: memberships.orgId,
      role: memberships.role,
      siteIds: memberships.siteIds,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .innerJoin(organizations, eq(organizations.id, memberships.orgId))
    .innerJoin(alerts, eq(alerts.id, link.alertId))
    .where(
      and(eq(memberships.id, link.membershipId), hasAccess, isActiveSiteMember(alerts.siteId)),
    );
  if (!row) return undefined;
  const { displayName, ...actor } = row;
  return { actor, displayName, alert: await getAlert(context, actor, link.alertId) };
}

function sendExpiredPage(reply: FastifyReply): FastifyReply {
  return sendPage(reply.status(404), 'check-in-expired', {
    lifetimeDays: CHECK_IN_LINK_LIFETIME_DAYS,
  });
}

function sendCheckInPage(
  reply: FastifyReply,
  { alert, displayName }: LinkHolder,
  formState: { problem?: 'invalid' | 'not_saved'; note?: string } = {},
): FastifyReply {
  return sendPage(reply, 'check-in', {
    ...buildEmailContent(buildAlertMessage(alert)),
    ...formState,
    displayName,
    checkIn: alert.checkIn,
    isReplaced: alert.replacedByAlertId !== null,
    maxNoteLength: LIMITS.checkInNoteLength,
  });
}

/** The page behind an email's link. Mail scanners open links, so only a POST records a response. */
export function createCheckInPagePlugin(context: Context): FastifyPluginCallback {
  return (app, _options, done) => {
    const path = `${CHECK_IN_PATH}/:token`;

    app.get<PageRoute>(path, PAGE_ROUTE_OPTIONS, async ({ params }, reply) => {
      const holder = await findLinkHolder(context, params.token);
      return holder ? sendCheckInPage(reply, holder) : sendExpiredPage(reply);
    });

    app.post<PageRoute>(path, PAGE_ROUTE_OPTIONS, async (request, reply) => {
      const holder = await findLinkHolder(context, request.params.token);
      if (!holder) return sendExpiredPage(reply);
      const { response, note } = formSchema.parse(request.body);
      const { data: input } = checkInInputSchema.safeParse({
        requestId: randomUUID(),
        response,
        note: note || undefined,
        updatedAt: context.clock.now().toISOString(),
      });
      if (!input) return sendCheckInPage(reply.status(400), holder, { problem: 'invalid', note });

      try {
        await recordCheckIn(context, holder.actor, holder.alert.id, input);
      } catch (error) {
        request.log.error({ err: error }, 'Check-in from an email link failed');
        return sendCheckInPage(reply.status(503), holder, { problem: 'not_saved', note });
      }
      // After the redirect, a reload does not submit the response again.
      return reply.redirect(`./${request.params.token}`, 303);
    });
    done();
  };
}
