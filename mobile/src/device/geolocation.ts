import type { Coordinate } from './maps';

/** `blocked` means that the system no longer shows the permission prompt. */
export type PositionFailure = 'denied' | 'blocked' | 'timeout' | 'unavailable';

export type PositionResult =
  { status: 'success'; coordinate: Coordinate } | { status: PositionFailure };

export interface Geolocation {
  /** Asks for permission if necessary, then reads the position once. Never rejects. */
  getCurrentPosition(): Promise<PositionResult>;
}
