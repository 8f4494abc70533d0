import type { DocumentPicker } from '@frostcall/mobile/src/device/document-picker';

export function createFakeDocumentPicker(): DocumentPicker {
  return {};
}
