import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceFileExchange } from '../../src/services/device/deviceFileExchange';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => btoa('PNG')) }));

const IMAGE_SOURCE = { view: {}, width: 800, height: 1300 };

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('a second backup of one day replaces the first in the cache', async () => {
  await deviceFileExchange.shareJson('backup.json', '"first"');

  await deviceFileExchange.shareJson('backup.json', '"Zoë 💛"');

  expect(getSharedFile().uri).toBe(new File(Paths.cache, 'exports', 'backup.json').uri);
  expect(await getSharedFile().text()).toBe('"Zoë 💛"');
});

test('an image is shared as its decoded bytes', async () => {
  await deviceFileExchange.shareImage('history.png', IMAGE_SOURCE);

  expect(await getSharedFile().text()).toBe('PNG');
});

test('only Android is given an output size, capped at three pixels a point', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(4);

  await deviceFileExchange.shareImage('history.png', IMAGE_SOURCE);

  expect(captureRef.mock.lastCall[1].height).toBe(
    Platform.select({ android: 3900, ios: undefined }),
  );
});

test('exported files can be deleted', async () => {
  await deviceFileExchange.shareJson('backup.json', '{}');

  await deviceFileExchange.deleteExportedFiles();

  expect(getSharedFile().exists).toBe(false);
});
