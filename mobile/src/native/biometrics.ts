import { AppState } from 'react-native';
import ReactNativeBiometrics from 'react-native-biometrics';
import type { Biometrics } from '../device/biometrics';

const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });

/** LAErrorSystemCancel, LAErrorAppCancel and LAErrorNotInteractive, as iOS describes them. */
const IOS_INTERRUPTION = /Code=-(4|9|1004)\b/;

/** The library rejects for an interrupted prompt too. On Android it gives only localized text. */
function isInterruption(error: unknown): boolean {
  return AppState.currentState === 'background' || IOS_INTERRUPTION.test(String(error));
}

export const biometrics: Biometrics = {
  getBiometryType: () =>
    sensor.isSensorAvailable().then(
      ({ available, biometryType }) => (available && biometryType ? biometryType : null),
      () => null,
    ),
  showPrompt: (promptMessage, cancelButtonText) =>
    sensor.simplePrompt({ promptMessage, cancelButtonText }).then(
      ({ success }) => (success ? 'succeeded' : 'cancelled'),
      (error: unknown) => (isInterruption(error) ? 'cancelled' : 'failed'),
    ),
};
