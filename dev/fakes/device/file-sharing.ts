import type { FileSharing, TextFile } from '@frostcall/mobile/src/device/file-sharing';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: TextFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: TextFile[] = [];
  return { sharedFiles, shareFile: file => Promise.resolve(void sharedFiles.push(file)) };
}
