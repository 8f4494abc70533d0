import type { RouteTable } from '@frostcall/contract';
import type { FastifyPluginCallback } from 'fastify';
import type { RouteHandlers } from '../infrastructure/http/register-routes';
import type { JobHandler } from '../infrastructure/jobs/job';
import type { Caller } from './auth/caller';

export type Handlers<Table extends RouteTable> = RouteHandlers<Table, Caller>;

/** What a module's `routes.ts` contributes to the server. */
export interface ServerModule<Table extends RouteTable> {
  handlers: Handlers<Table>;
  jobHandlers?: JobHandler[];
  /** Registers pages for browsers, which are not part of the API contract. */
  pagesPlugin?: FastifyPluginCallback;
}
