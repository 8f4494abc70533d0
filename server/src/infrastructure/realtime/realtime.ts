import type { Server as HttpServer } from 'node:http';
import type { SocketEventName, SocketEvents } from '@frostcall/contract';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { createPool } from '../db/pool';
import { createAdapterPool } from './adapter-pool';
import { getLeadsRoom, getMembersRoom, getUserRoom } from './rooms';
import {
  disconnectOutdatedSockets,
  requireAuthentication,
  type SocketAuthenticator,
  type SocketServer,
} from './socket-authentication';
import { createKeyedThrottle } from './throttle';

type EmitFunction<Target> = <Name extends SocketEventName>(
  target: Target,
  eventName: Name,
  ...payload: Parameters<SocketEvents[Name]>
) => void;

/** Reaches the sockets of every server process. Emit only after the transaction has committed. */
export interface Realtime {
  emitToSiteMembers: EmitFunction<string>;
  emitToSiteLeads: EmitFunction<string>;
  /** Emits a burst of identical events at its start, then twice a second, and at its end. */
  emitToSiteLeadsThrottled: EmitFunction<string>;
  emitToUsers: EmitFunction<string[]>;
  /** The site's members who have a connected device. A process that does not answer counts as empty. */
  listConnectedUserIds(siteId: string): Promise<string[]>;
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
  authenticator: SocketAuthenticator;
}

const ADAPTER_POOL_SIZE = 3;
const THROTTLE_INTERVAL_MS = 500;
const RECOVERY_DELAY_MS = 2000;
/** Bounds the life of a socket that was still authenticating when its user was disconnected. */
const REVALIDATION_INTERVAL_MS = 60_000;

export function createRealtime({
  httpServer,
  databaseUrl,
  logger,
  authenticator,
}: RealtimeOptions): RealtimeServer {
  const pool = createPool(databaseUrl, ADAPTER_POOL_SIZE, logger);
  const throttle = createKeyedThrottle(THROTTLE_INTERVAL_MS);
  let recoveryTimer: NodeJS.Timeout | undefined;

  const io: SocketServer = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: 4096,
    adapter: createAdapter(createAdapterPool(pool, recoverMissedEvents), {
      payloadThreshold: 7900,
      errorHandler: scheduleRecovery,
    }),
  });
  // Socket.IO would keep each connection's upgrade request in memory, and nothing reads it.
  io.engine.on('connection', (connection: { request: unknown }) => (connection.request = null));
  requireAuthentication(io, authenticator);
  io.on('recover', recoverMissedEvents);
  io.on('list-connected-users', (siteId, reply) => reply(listLocalUserIds(siteId)));
  const revalidationTimer = setInterval(() => {
    disconnectOutdatedSockets(io, authenticator).catch(scheduleRecovery);
  }, REVALIDATION_INTERVAL_MS);

  /** The missed messages can include disconnects, so sockets are checked before they refetch. */
  function recoverMissedEvents(): void {
    disconnectOutdatedSockets(io, authenticator).then(
      () => io.local.emit('resync'),
      scheduleRecovery,
    );
  }

  /** A failed query may have lost a message for any process. A failed recovery schedules the next. */
  function scheduleRecovery(error: unknown): void {
    if (pool.ending || recoveryTimer) return;
    logger.warn({ err: error }, 'Socket messages may have been lost');
    recoveryTimer = setTimeout(() => {
      recoveryTimer = undefined;
      io.serverSideEmit('recover');
      recoverMissedEvents();
    }, RECOVERY_DELAY_MS);
  }

  function listLocalUserIds(siteId: string): string[] {
    const socketIds = io.sockets.adapter.rooms.get(getMembersRoom(siteId)) ?? [];
    return [...socketIds].flatMap(socketId => io.sockets.sockets.get(socketId)?.data.userId ?? []);
  }

  return {
    emitToSiteMembers(siteId, eventName, ...payload) {
      io.to(getMembersRoom(siteId)).emit<string>(eventName, ...payload);
    },
    emitToSiteLeads(siteId, eventName, ...payload) {
      io.to(getLeadsRoom(siteId)).emit<string>(eventName, ...payload);
    },
    emitToSiteLeadsThrottled(siteId, eventName, ...payload) {
      throttle(JSON.stringify([siteId, eventName, payload]), () => {
        io.to(getLeadsRoom(siteId)).emit<string>(eventName, ...payload);
      });
    },
    emitToUsers(userIds, eventName, ...payload) {
      // Socket.IO treats an empty list of rooms as every socket.
      if (userIds.length > 0) io.to(userIds.map(getUserRoom)).emit<string>(eventName, ...payload);
    },
    async listConnectedUserIds(siteId) {
      const remoteUserIds = await new Promise<string[][]>(resolve => {
        io.serverSideEmit('list-connected-users', siteId, (_timeoutError, replies) =>
          resolve(replies),
        );
      });
      return [...new Set([...listLocalUserIds(siteId), ...remoteUserIds.flat()])];
    },
    disconnectUsers(userIds) {
      if (userIds.length > 0) io.in(userIds.map(getUserRoom)).disconnectSockets(true);
    },
    disconnectAll: () => void io.engine.close(),
    async close() {
      clearInterval(revalidationTimer);
      await io.close();
      clearTimeout(recoveryTimer);
      await pool.end();
    },
  };
}
