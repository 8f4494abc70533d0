import type { DocumentPicker } from '@frostcall/mobile/src/device/document-picker';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Makes every later pick return a file with this text. Until then, a pick is cancelled. */
  setTextFile(name: string, text: string): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    pickSpreadsheet: () => Promise.resolve(null),
    setTextFile(name, text) {
      const { buffer } = Uint8Array.from(new TextEncoder().encode(text));
      const readBytes = (): Promise<ArrayBuffer> => Promise.resolve(buffer);
      picker.pickSpreadsheet = () =>
        Promise.resolve({ name, byteCount: buffer.byteLength, readBytes });
    },
  };
  return picker;
}
