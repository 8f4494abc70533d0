import { FROSTCALL_API_URL } from '@env';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/native/device-services';
import { registerBackgroundTasks } from './src/notifications/background-tasks';
import { createRuntime } from './src/runtime/create-runtime';

if (!FROSTCALL_API_URL) throw new Error('FROSTCALL_API_URL is not set. See mobile/.env.example.');

// The system can start this file without a screen, so background tasks share the app's runtime.
const runtime = createRuntime({
  apiUrl: FROSTCALL_API_URL,
  device: createDeviceServices(FROSTCALL_API_URL),
});
registerBackgroundTasks(runtime);

AppRegistry.registerComponent(appName, () => () => createElement(App, { runtime }));
