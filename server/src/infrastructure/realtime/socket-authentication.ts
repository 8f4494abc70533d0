import { ApiError } from '@frostcall/contract';
import type { DefaultEventsMap, Server } from 'socket.io';
import { listRooms, type SocketIdentity } from './rooms';

interface ProcessEvents {
  'list-connected-users': (siteId: string, reply: (userIds: string[]) => void) => void;
  recover: () => void;
}

export type SocketServer = Server<
  DefaultEventsMap,
  DefaultEventsMap,
  ProcessEvents,
  Pick<SocketIdentity, 'sessionId' | 'userId'>
>;

export interface SocketAuthenticator {
  /** Rejects with an `ApiError` for an invalid token. */
  authenticateToken(token: string): Promise<SocketIdentity>;
  /** Returns the current identity of each session that is still valid. */
  listSessionIdentities(sessionIds: string[]): Promise<SocketIdentity[]>;
}

export function requireAuthentication(io: SocketServer, authenticator: SocketAuthenticator): void {
  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    authenticator.authenticateToken(typeof token === 'string' ? token : '').then(
      identity => {
        socket.data = { sessionId: identity.sessionId, userId: identity.userId };
        void socket.join(listRooms(identity));
        next();
      },
      (error: unknown) =>
        next(new Error(error instanceof ApiError ? error.code : 'service_unavailable')),
    );
  });
}

/** Disconnects this process's sockets whose session, role or sites changed since they connected. */
export async function disconnectOutdatedSockets(
  io: SocketServer,
  authenticator: SocketAuthenticator,
): Promise<void> {
  const sockets = [...io.sockets.sockets.values()];
  if (sockets.length === 0) return;
  const identities = await authenticator.listSessionIdentities(
    sockets.map(socket => socket.data.sessionId),
  );
  const expectedRoomKeys = new Map(
    identities.map(identity => [identity.sessionId, toRoomKey(listRooms(identity))]),
  );

  for (const socket of sockets) {
    const joinedRooms = [...socket.rooms].filter(room => room !== socket.id);
    if (toRoomKey(joinedRooms) !== expectedRoomKeys.get(socket.data.sessionId)) {
      socket.disconnect(true);
    }
  }
}

function toRoomKey(rooms: string[]): string {
  return [...new Set(rooms)].sort().join();
}
