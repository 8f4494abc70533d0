import Share from 'react-native-share';
import { z } from 'zod';
import type { FileSharing } from '../device/file-sharing';

export const fileSharing: FileSharing = {
  async shareFile({ name, mediaType, text }) {
    const base64 = z.util.uint8ArrayToBase64(new TextEncoder().encode(text));
    await Share.open({
      // With `urls`, both platforms use the file name as given. With `url`, Android appends an extension.
      urls: [`data:${mediaType};base64,${base64}`],
      filenames: [name],
      type: mediaType,
      // The library's file provider covers only the internal cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
