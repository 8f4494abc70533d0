import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@frostcall/dev/testing/test-server';
import { afterAll } from 'vitest';

/** Starts one server for the calling test file. Tests stay independent by creating their own organization. */
export async function setUpServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
