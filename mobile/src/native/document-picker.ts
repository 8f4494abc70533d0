import type { DocumentPicker } from '../device/document-picker';

export const documentPicker: DocumentPicker = {};
