import type { Role } from '@frostcall/contract';
import { startApiStub, type ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { STUB_TOKENS } from '@frostcall/dev/api-stub/modules/auth';
import { createFakeDevice, type FakeDevice } from '@frostcall/dev/fakes/device/fake-device';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { App } from '../src/App';
import type { RootStackParamList } from '../src/navigation/types';
import { createRuntime } from '../src/runtime/create-runtime';
import type { Runtime } from '../src/runtime/runtime';
import { startSession } from '../src/store/session-thunks';

export interface TestApp {
  stub: ApiStub;
  device: FakeDevice;
  runtime: Runtime;
  navigate<Name extends keyof RootStackParamList>(
    name: Name,
    params?: RootStackParamList[Name],
  ): Promise<void>;
  setAppState(status: AppStateStatus): void;
  /** Resolves once the app's socket is connected to the stub. */
  waitForSocket(): Promise<void>;
  /** Ends the app and starts it again with the same device storage. */
  relaunch(): Promise<void>;
}

interface RenderOptions {
  role?: Role;
  isSignedIn?: boolean;
  /** Fills the stub and configures the device before the first launch. */
  prepare?: (stub: ApiStub, device: FakeDevice) => void;
}

let openApps: TestApp[] = [];

afterEach(async () => {
  cleanup();
  for (const { runtime, stub } of openApps) {
    await runtime.dispose();
    await stub.close();
  }
  openApps = [];
});

/** Renders the whole app against the API stub and a fake device. */
export async function renderApp({
  role = 'employee',
  isSignedIn = true,
  prepare,
}: RenderOptions = {}): Promise<TestApp> {
  const stub = await startApiStub(role);
  const device = createFakeDevice();
  prepare?.(stub, device);

  async function launchRuntime() {
    jest.mocked(AppState).addEventListener.mockClear();
    const runtime = createRuntime({ apiUrl: stub.url, device });
    await runtime.ready;
    return runtime;
  }

  async function renderRuntime() {
    render(<App runtime={app.runtime} />);
    await act(() => app.runtime.ready);
  }

  const app: TestApp = {
    stub,
    device,
    runtime: await launchRuntime(),
    async navigate(name, params) {
      const { navigationRef } = app.runtime;
      await waitFor(() => expect(navigationRef.isReady()).toBe(true));
      act(() => navigationRef.dispatch({ type: 'NAVIGATE', payload: { name, params } }));
    },
    setAppState(status) {
      const listeners = jest
        .mocked(AppState)
        .addEventListener.mock.calls.filter(([type]) => type === 'change');
      act(() => listeners.forEach(([, listener]) => listener(status)));
    },
    waitForSocket: () =>
      waitFor(() => expect(app.runtime.socketClient.socket.connected).toBe(true)),
    async relaunch() {
      screen.unmount();
      await app.runtime.dispose();
      app.runtime = await launchRuntime();
      await renderRuntime();
    },
  };
  openApps.push(app);

  if (isSignedIn) {
    await app.runtime.store.dispatch(startSession({ ...stub.records.account, ...STUB_TOKENS }));
  }
  await renderRuntime();
  return app;
}
