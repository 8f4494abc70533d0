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
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
  RouteOptions,
} from 'fastify';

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

function toRouteOptions<Caller extends { role: Role }>(
  name: string,
  route: Route,
  handler: (input: object) => unknown,
  authenticate: (sessionToken: string) => Promise<Caller>,
): RouteOptions {
  return {
    method: route.method,
    url: route.path,
    bodyLimit: route.maxFileBytes,
    schema: toFastifySchema(name, route),
    // Runs before the body is read, so an unauthorized upload is refused at once.
    async onRequest(request, reply) {
      // A phone's HTTP cache would keep responses on disk after a sign-out.
      reply.header('cache-control', 'no-store');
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
      if (route.maxFileBytes && !body) {
        throw new ApiError('invalid_request', "body: expected a file's bytes");
      }
      const caller = request.getDecorator<Caller>('caller');
      const result = await handler({ params, query, body, caller, request, reply });
      if (route.responseMediaType) reply.type(route.responseMediaType);
      return route.response ? result : reply.status(204).send();
    },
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
    app.register((scope, _options, done) => {
      if (!route.body) {
        // A route that takes a file, or nothing, accepts any Content-Type.
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
          onParsed(null, body),
        );
      }
      scope.route(toRouteOptions(name, route, handler, authenticate));
      done();
    });
  }
}
