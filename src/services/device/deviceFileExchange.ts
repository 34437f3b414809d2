import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { MAX_IMAGE_PIXEL_RATIO } from '../../constants/shareImage';
import type { FileExchange, ImageSource } from '../fileExchange';

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

function writeExportFile(fileName: string, content: string, encoding: 'utf8' | 'base64'): File {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  return file;
}

/** Captures to base64, because view-shot's own files can land in Android's external cache. */
function capturePng({ view, width, height }: ImageSource): Promise<string> {
  // Android takes the output size in pixels. iOS captures at its screen's ratio, which is at most 3.
  const ratio = Math.min(PixelRatio.get(), MAX_IMAGE_PIXEL_RATIO);
  const size = { width: Math.round(width * ratio), height: Math.round(height * ratio) };
  return captureRef(view, {
    format: 'png',
    result: 'base64',
    ...(Platform.OS === 'android' && size),
  });
}

export const deviceFileExchange: FileExchange = {
  async shareImage(fileName, source) {
    const file = writeExportFile(fileName, await capturePng(source), 'base64');
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },

  async shareJson(fileName, json) {
    const file = writeExportFile(fileName, json, 'utf8');
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pickFile() {
    // No type filter: a mail app may have changed the file's name or type.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { byteCount: file.size, readBytes: () => file.bytes() };
  },

  async deleteExportedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
