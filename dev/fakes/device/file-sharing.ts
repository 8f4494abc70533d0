import type { FileSharing } from '@frostcall/mobile/src/device/file-sharing';

export function createFakeFileSharing(): FileSharing {
  return {};
}
