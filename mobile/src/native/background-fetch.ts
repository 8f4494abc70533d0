import type { BackgroundFetch } from '../device/background-fetch';

export const backgroundFetch: BackgroundFetch = {};
