import type { FileSharing } from '../device/file-sharing';

export const fileSharing: FileSharing = {};
