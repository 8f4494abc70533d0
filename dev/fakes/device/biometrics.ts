import type {
  Biometrics,
  BiometryType,
  PromptResult,
} from '@frostcall/mobile/src/device/biometrics';

export interface FakeBiometrics extends Biometrics {
  biometryType: BiometryType | null;
  /** The result of every prompt, until it is changed. */
  promptResult: PromptResult;
  promptCount: number;
}

export function createFakeBiometrics(): FakeBiometrics {
  const biometrics: FakeBiometrics = {
    biometryType: 'FaceID',
    promptResult: 'succeeded',
    promptCount: 0,
    getBiometryType: () => Promise.resolve(biometrics.biometryType),
    showPrompt() {
      biometrics.promptCount += 1;
      return Promise.resolve(biometrics.promptResult);
    },
  };
  return biometrics;
}
