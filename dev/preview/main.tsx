import type { LoginResult } from '@frostcall/contract';
import { App } from '@frostcall/mobile/src/App';
import type { KeyValueStorage } from '@frostcall/mobile/src/device/store-services';
import { registerBackgroundTasks } from '@frostcall/mobile/src/notifications/background-tasks';
import { createRuntime } from '@frostcall/mobile/src/runtime/create-runtime';
import type { Runtime } from '@frostcall/mobile/src/runtime/runtime';
import { startSession } from '@frostcall/mobile/src/store/session-thunks';
import { createRoot } from 'react-dom/client';
import { Dimensions } from 'react-native';
import { createFakeDevice, type FakeDevice } from '../fakes/device/fake-device';
import { pickBrowserFile } from './pick-browser-file';

declare global {
  interface Window {
    /** Set by browser tests before the page loads. */
    previewApiUrl?: string;
    previewFontScale?: number;
    configureDevice?: (device: FakeDevice) => void;
    /** For browser tests and the developer console. */
    fakeDevice: FakeDevice;
    runtime: Runtime;
    startSession: (login: LoginResult) => Promise<void>;
  }
}

/** Each browser tab is one phone: its storage survives a reload and is not shared. */
function createTabStorage(prefix: string): KeyValueStorage {
  return {
    getItem: key => Promise.resolve(sessionStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(sessionStorage.setItem(prefix + key, value)),
    removeItem: key => Promise.resolve(sessionStorage.removeItem(prefix + key)),
  };
}

Dimensions.get('window').fontScale = window.previewFontScale ?? 1;

const fakeDevice = createFakeDevice();
fakeDevice.documentPicker.pickSpreadsheet = pickBrowserFile;
fakeDevice.network.setOnline(navigator.onLine);
window.addEventListener('online', () => fakeDevice.network.setOnline(true));
window.addEventListener('offline', () => fakeDevice.network.setOnline(false));
window.configureDevice?.(fakeDevice);

const runtime = createRuntime({
  apiUrl: window.previewApiUrl ?? String(import.meta.env.VITE_API_URL),
  device: {
    ...fakeDevice,
    storage: createTabStorage('storage:'),
    secureStorage: createTabStorage('keychain:'),
    initialSafeAreaMetrics: null,
  },
});
registerBackgroundTasks(runtime);
window.fakeDevice = fakeDevice;
window.runtime = runtime;
window.startSession = login =>
  runtime.ready.then(() => runtime.store.dispatch(startSession(login)));

createRoot(document.getElementById('root') as HTMLElement).render(<App runtime={runtime} />);
