export type BiometryType = 'FaceID' | 'TouchID' | 'Biometrics';

export type PromptResult = 'succeeded' | 'cancelled' | 'failed';

export interface Biometrics {
  /** Null when the device has no sensor, nothing is enrolled, or the system has locked it. */
  getBiometryType(): Promise<BiometryType | null>;
  /** One result per prompt: the system handles single mismatches itself. */
  showPrompt(message: string, cancelLabel: string): Promise<PromptResult>;
}
