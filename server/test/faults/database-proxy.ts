import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** A TCP proxy in front of the test's database, through which the test cuts a server's connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let isAvailable = true;

  const server = createServer({ noDelay: true }, clientSocket => {
    if (!isAvailable) return void clientSocket.destroy();
    const databaseSocket = connect({ ...target, noDelay: true });
    for (const [source, destination] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ] as const) {
      sockets.add(source);
      source.pipe(destination);
      source.on('error', () => undefined);
      source.on('close', () => {
        sockets.delete(source);
        destination.destroy();
      });
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function dropConnections() {
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    dropConnections();
    server.close();
  });

  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url: url.href,
    dropConnections,
    startOutage() {
      isAvailable = false;
      dropConnections();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
