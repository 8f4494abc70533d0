import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { waitUntil } from './wait-until';

export interface ServerProcess {
  url: string;
  pid: number;
  isRunning(): boolean;
  /** Sends `signal` and resolves with the exit code, which is null when the signal killed it. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise(resolve => server.close(resolve));
  return port;
}

/** Waits until `childProcess` answers HTTP requests at `url`. */
export async function waitForServerProcess(
  childProcess: ChildProcess,
  url: string,
): Promise<ServerProcess> {
  const exitCode = new Promise<number | null>(resolve => childProcess.once('exit', resolve));
  const isRunning = (): boolean =>
    childProcess.exitCode === null && childProcess.signalCode === null;
  await waitUntil(() => {
    if (!isRunning()) throw new Error(`${childProcess.spawnargs.join(' ')} exited during startup`);
    return fetch(`${url}/health`).catch(() => false);
  }, 60_000);

  return {
    url,
    pid: childProcess.pid as number,
    isRunning,
    stop(signal = 'SIGTERM') {
      childProcess.kill(signal);
      return exitCode;
    },
  };
}

/** The arguments with which Node runs a TypeScript file. */
export function getTypeScriptArguments(scriptUrl: URL): string[] {
  return ['--import', import.meta.resolve('tsx'), scriptUrl.pathname];
}

/** Starts a Node server on a free loopback port, with `variables` as its only settings. */
export async function startServerProcess(
  nodeArguments: string[],
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const port = await findFreePort();
  const childProcess = spawn(process.execPath, nodeArguments, {
    // Outside the repository, so that a developer's .env file is not read.
    cwd: tmpdir(),
    env: { ...variables, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return waitForServerProcess(childProcess, `http://127.0.0.1:${port}`);
}
