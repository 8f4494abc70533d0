import type { Runtime } from '../runtime/runtime';

export function registerBackgroundTasks(runtime: Runtime): void {}
