import type { IconName } from '../../../components/common/Icon';
import type { BiometryType } from '../../../device/biometrics';

export const BIOMETRY_ICONS: Record<BiometryType, IconName> = {
  FaceID: 'face-recognition',
  TouchID: 'fingerprint',
  Biometrics: 'fingerprint',
};
