import type { Biometrics } from '../device/biometrics';

export const biometrics: Biometrics = {};
