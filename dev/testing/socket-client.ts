import type { SocketEventName } from '@frostcall/contract';
import { io, type Socket } from 'socket.io-client';
import { waitUntil } from './wait-until';

export interface RecordingSocket {
  socket: Socket;
  events: { name: SocketEventName; payload: unknown }[];
  /** Resolves with the payload of the first event called `name`. */
  waitForEvent(name: SocketEventName): Promise<unknown>;
}

/** Connects once, without reconnection, and records every event. Rejects when the server refuses. */
export async function connectSocket(baseUrl: string, token: string): Promise<RecordingSocket> {
  const socket = io(baseUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events: RecordingSocket['events'] = [];
  socket.onAny((name: SocketEventName, payload: unknown) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );
  return {
    socket,
    events,
    waitForEvent: async name =>
      (await waitUntil(() => events.find(event => event.name === name))).payload,
  };
}
