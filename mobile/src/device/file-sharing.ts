export interface TextFile {
  /** Includes the extension. */
  name: string;
  mediaType: string;
  /** Written as UTF-8. */
  text: string;
}

export interface FileSharing {
  /** Opens the system's share sheet. Resolves when it closes, also when the user cancels. */
  shareFile(file: TextFile): Promise<void>;
}
