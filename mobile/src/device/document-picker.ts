export interface PickedDocument {
  name: string;
  /** Null when the file's provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<ArrayBuffer>;
}

export interface DocumentPicker {
  /** Opens the system's picker for CSV and xlsx files. Resolves with null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}
