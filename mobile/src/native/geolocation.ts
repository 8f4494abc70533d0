import type { Geolocation } from '../device/geolocation';

export const geolocation: Geolocation = {};
