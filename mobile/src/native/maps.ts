import type { Maps } from '../device/maps';

export const maps: Maps = {};
