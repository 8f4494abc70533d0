import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import type { DocumentPicker } from '../device/document-picker';

/** Android's providers label a CSV file as plain text or as an Excel file, depending on its origin. */
const SPREADSHEET_TYPES = [types.csv, types.xlsx, types.xls, types.plainText].flat();

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size }] = await pick({ type: SPREADSHEET_TYPES });
      return {
        name: name ?? '',
        byteCount: size,
        // React Native's fetch reads iOS's file:// and Android's content:// URIs.
        readBytes: async () => (await fetch(uri)).arrayBuffer(),
      };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },
};
