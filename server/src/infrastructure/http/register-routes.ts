import {
  ApiError,
  errorResponseSchema,
  routes,
  type ParsedRouteInput,
  type Role,
  type Route,
  type RouteName,
  type RouteOutput,
  type Routes,
  type RouteTable,
} from '@frostcall/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';

type HandlerInput<R extends Route, Caller> = ParsedRouteInput<R> & {
  request: FastifyRequest;
  reply: FastifyReply;
} & (R['access'] extends 'public' ? unknown : { caller: Caller });

export type RouteHandlers<Table extends RouteTable, Caller> = {
  [Name in keyof Table]: (
    input: HandlerInput<Table[Name], Caller>,
  ) => Promise<RouteOutput<Table[Name]>> | RouteOutput<Table[Name]>;
};

function toFastifySchema(name: string, route: Route): FastifySchema {
  const jsonResponse = route.responseMediaType ? undefined : route.response;
  return {
    operationId: name,
    summary: route.summary,
    tags: route.path.split('/').slice(1, 2),
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    response: { ...(jsonResponse && { 200: jsonResponse }), '4xx': errorResponseSchema },
  };
}

/** Registers every route of the contract, with its validation and its access level. */
export function registerRoutes<Caller extends { role: Role }>(
  app: FastifyInstance,
  handlers: RouteHandlers<Routes, Caller>,
  authenticate: (sessionToken: string) => Promise<Caller>,
): void {
  app.decorateRequest('caller', null);

  for (const [name, route] of Object.entries<Route>(routes)) {
    // The contract's schemas validate the input, so it has the type that the handler declares.
    const handler = handlers[name as RouteName] as (input: object) => unknown;

    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxFileBytes,
      schema: toFastifySchema(name, route),
      // Runs before the body is read, so an unauthorized upload is refused at once.
      async onRequest(request) {
        if (route.access === 'public') return;
        const caller = await authenticate(
          request.headers.authorization?.replace(/^Bearer /i, '') ?? '',
        );
        if (route.access === 'lead' && caller.role !== 'lead') {
          throw new ApiError('forbidden', `${route.method} ${route.path} requires the lead role`);
        }
        request.setDecorator('caller', caller);
      },
      async handler(request, reply) {
        const { params, query, body } = request;
        if (route.maxFileBytes && !Buffer.isBuffer(body)) {
          throw new ApiError(
            'invalid_request',
            'body: expected a file as application/octet-stream',
          );
        }
        const caller = request.getDecorator<Caller>('caller');
        const result = await handler({ params, query, body, caller, request, reply });
        if (route.responseMediaType) reply.type(route.responseMediaType);
        return route.response ? result : reply.status(204).send();
      },
    });
  }
}
