import {
  ApiError,
  routes,
  type ErrorCode,
  type Role,
  type Route,
  type RouteName,
  type Routes,
  type SocketEventName,
  type SocketEvents,
} from '@frostcall/contract';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { Server } from 'socket.io';
import { buildAccount, buildSite, STUB_SITE_ID } from './builders';
import { createStubModules, type StubRecords } from './create-modules';
import type { StubHandlers } from './stub-module';

export interface StubRequest {
  name: RouteName;
  params: unknown;
  query: unknown;
  body: unknown;
  authorization: string | undefined;
}

/** An in-memory API with the contract's routes. It holds no permission, matching or delivery logic. */
export interface ApiStub {
  url: string;
  records: StubRecords;
  /** Assign to a property to replace that route's behaviour. */
  handlers: StubHandlers<Routes>;
  requests: StubRequest[];
  getRequests(name: RouteName): StubRequest[];
  /** Makes a route answer with an error until `restoreRoute`. */
  failRoute(name: RouteName, code?: ErrorCode): void;
  /** Makes a route never answer until `restoreRoute`. */
  stallRoute(name: RouteName): void;
  restoreRoute(name: RouteName): void;
  emitEvent<Name extends SocketEventName>(
    name: Name,
    ...payload: Parameters<SocketEvents[Name]>
  ): void;
  getSocketCount(): number;
  disconnectSockets(): void;
  close(): Promise<void>;
}

export async function startApiStub(role: Role = 'employee'): Promise<ApiStub> {
  const { records, handlers } = createStubModules({
    account: buildAccount(role),
    sites: new Map([[STUB_SITE_ID, buildSite({ id: STUB_SITE_ID })]]),
    alerts: new Map(),
    drafts: new Map(),
  });
  const requests: StubRequest[] = [];
  const faults = new Map<RouteName, ErrorCode | 'stall'>();

  const app = Fastify({ forceCloseConnections: true });
  const io = new Server(app.server, { transports: ['websocket'], serveClient: false });
  await app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'] });
  app.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
  app.setErrorHandler((error: Error, _request, reply) => {
    const { status, code, message } =
      error instanceof ApiError ? error : new ApiError('invalid_request', error.message);
    return reply.status(status).send({ code, message });
  });

  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    app.route({
      method: route.method,
      url: route.path,
      bodyLimit: route.maxFileBytes,
      async handler(request, reply) {
        const input = {
          params: route.params?.parse(request.params),
          query: route.query?.parse(request.query),
          body: route.body?.parse(request.body) ?? request.body,
        };
        requests.push({ name, ...input, authorization: request.headers.authorization });
        const fault = faults.get(name);
        if (fault === 'stall') return reply;
        if (fault) throw new ApiError(fault, `Route ${name} is set to fail`);

        const result = await (handlers[name] as (input: object) => unknown)(input);
        if (route.responseMediaType) reply.type(route.responseMediaType);
        return route.response ? route.response.parse(result) : reply.status(204).send();
      },
    });
  }

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    records,
    handlers,
    requests,
    getRequests: name => requests.filter(request => request.name === name),
    failRoute: (name, code = 'internal_error') => void faults.set(name, code),
    stallRoute: name => void faults.set(name, 'stall'),
    restoreRoute: name => void faults.delete(name),
    emitEvent: (name, ...payload) => void io.emit<string>(name, ...payload),
    getSocketCount: () => io.sockets.sockets.size,
    disconnectSockets: () => io.disconnectSockets(true),
    async close() {
      io.engine.close();
      await app.close();
    },
  };
}
