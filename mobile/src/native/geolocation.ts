import NativeGeolocation, { type GeolocationError } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import type { Geolocation, PositionFailure, PositionResult } from '../device/geolocation';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 60_000 };

let hasRequestedIosPermission = false;

/** iOS prompts only once, so a refusal outside the prompt counts as blocked. */
function toFailure({ code, PERMISSION_DENIED, TIMEOUT }: GeolocationError): PositionFailure {
  if (code === PERMISSION_DENIED) return 'blocked';
  return code === TIMEOUT ? 'timeout' : 'unavailable';
}

/** Resolves with null when permission is granted. */
async function requestAndroidPermission(): Promise<PositionFailure | null> {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  if (result === 'granted') return null;
  return result === 'never_ask_again' ? 'blocked' : 'denied';
}

/**
 * Asking before the read keeps the time spent in the prompt out of the read's timeout. The library
 * calls back only for the first request of a process; later reads report a refusal themselves.
 */
function requestIosPermission(): Promise<PositionFailure | null> {
  if (hasRequestedIosPermission) return Promise.resolve(null);
  hasRequestedIosPermission = true;
  return new Promise(resolve =>
    NativeGeolocation.requestAuthorization(
      () => resolve(null),
      error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    ),
  );
}

function readPosition(): Promise<PositionResult> {
  return new Promise(resolve =>
    NativeGeolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ status: 'success', coordinate: { lat: coords.latitude, lon: coords.longitude } }),
      error => resolve({ status: toFailure(error) }),
      POSITION_OPTIONS,
    ),
  );
}

export const geolocation: Geolocation = {
  async getCurrentPosition() {
    const isAndroid = Platform.OS === 'android';
    NativeGeolocation.setRNConfiguration({
      // On Android the library's own request includes precise location, which the map does not need.
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
      locationProvider: 'android',
    });
    const failure = await (isAndroid ? requestAndroidPermission() : requestIosPermission());
    return failure ? { status: failure } : readPosition();
  },
};
