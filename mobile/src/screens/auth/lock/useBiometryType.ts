import { useEffect, useState } from 'react';
import type { BiometryType } from '../../../device/biometrics';
import { useDevice } from '../../../device/device-context';
import { useIsForeground } from '../../../hooks/useIsOnline';

/** Undefined until the device answers. Read again on each return from the system settings. */
export function useBiometryType(): BiometryType | null | undefined {
  const { biometrics } = useDevice();
  const isForeground = useIsForeground();
  const [biometryType, setBiometryType] = useState<BiometryType | null>();
  useEffect(() => {
    void biometrics.getBiometryType().then(setBiometryType);
  }, [biometrics, isForeground]);
  return biometryType;
}
