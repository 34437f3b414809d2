import type { View } from 'react-native';

export interface PickedFile {
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface ImageSource {
  view: View;
  /** The view's layout size, in points. */
  width: number;
  height: number;
}

/** The share methods also resolve when the user cancels the share sheet. */
export interface FileExchange {
  shareImage: (fileName: string, source: ImageSource) => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
  /** Returns null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  deleteExportedFiles: () => Promise<void>;
}
