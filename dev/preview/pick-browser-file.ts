import type { PickedDocument } from '@frostcall/mobile/src/device/document-picker';

/** The preview's `pickSpreadsheet`: the browser's own file dialog. */
export function pickBrowserFile(): Promise<PickedDocument | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.xlsx,.txt';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, byteCount: file.size, readBytes: () => file.arrayBuffer() }
          : null,
      );
    };
    input.click();
  });
}
