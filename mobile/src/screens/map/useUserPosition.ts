import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/Toast';
import { useDevice } from '../../device/device-context';
import type { Coordinate } from '../../device/maps';

interface UserPosition {
  position: Coordinate | null;
  isLocating: boolean;
  locateUser: () => Promise<void>;
}

/** The position is held in component state only: it must never reach the store, a log or a request. */
export function useUserPosition(onLocate: (position: Coordinate) => void): UserPosition {
  const { t } = useTranslation();
  const { geolocation } = useDevice();
  const [position, setPosition] = useState<Coordinate | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await geolocation.getCurrentPosition();
    setIsLocating(false);
    if (result.status === 'success') {
      setPosition(result.coordinate);
      onLocate(result.coordinate);
    } else {
      showToast('info', t(`map.positionFailure.${result.status}`));
    }
  }

  return { position, isLocating, locateUser };
}
