import type { Server as HttpServer } from 'node:http';
import { ApiError, type Role, type SocketEventName, type SocketEvents } from '@frostcall/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createPool } from '../db/pool';

type EmitFunction<Target> = <Name extends SocketEventName>(
  target: Target,
  eventName: Name,
  ...payload: Parameters<SocketEvents[Name]>
) => void;

/** Reaches the sockets of every server process. Emit only after the transaction has committed. */
export interface Realtime {
  emitToSiteMembers: EmitFunction<string>;
  emitToSiteLeads: EmitFunction<string>;
  emitToUsers: EmitFunction<string[]>;
  /** Call after a change to the users' role, sites, status or sessions. Their apps reauthenticate. */
  disconnectUsers(userIds: string[]): void;
}

interface RealtimeServer extends Realtime {
  /** Drops this process's connections. Apps reconnect to another process. */
  disconnectAll(): void;
  close(): Promise<void>;
}

interface RealtimeOptions {
  httpServer: HttpServer;
  databaseUrl: string;
  logger: Logger;
  authenticate: (token: string) => Promise<{ userId: string; role: Role; siteIds: string[] }>;
}

const ADAPTER_POOL_SIZE = 3;

const getUserRoom = (userId: string): string => `user:${userId}`;
const getMembersRoom = (siteId: string): string => `members:${siteId}`;
const getLeadsRoom = (siteId: string): string => `leads:${siteId}`;

export function createRealtime({
  httpServer,
  databaseUrl,
  logger,
  authenticate,
}: RealtimeOptions): RealtimeServer {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE, logger);
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(pool, {
      payloadThreshold: 7900,
      errorHandler: error => logger.warn({ err: error }, 'Socket adapter query failed'),
    }),
  });

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticate(typeof token === 'string' ? token : '').then(
      ({ userId, role, siteIds }) => {
        const leadsRooms = role === 'lead' ? siteIds.map(getLeadsRoom) : [];
        void socket.join([getUserRoom(userId), ...siteIds.map(getMembersRoom), ...leadsRooms]);
        next();
      },
      (error: unknown) =>
        next(new Error(error instanceof ApiError ? error.code : 'service_unavailable')),
    );
  });

  return {
    emitToSiteMembers(siteId, eventName, ...payload) {
      io.to(getMembersRoom(siteId)).emit<string>(eventName, ...payload);
    },
    emitToSiteLeads(siteId, eventName, ...payload) {
      io.to(getLeadsRoom(siteId)).emit<string>(eventName, ...payload);
    },
    emitToUsers(userIds, eventName, ...payload) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit<string>(eventName, ...payload);
    },
    disconnectUsers(userIds) {
      if (userIds.length > 0) io.in(userIds.map(getUserRoom)).disconnectSockets(true);
    },
    disconnectAll: () => void io.engine.close(),
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
