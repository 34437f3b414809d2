import { requireOptionalNativeModule } from 'expo';

import { createDeviceWatchChannel } from '../../src/services/device/deviceWatchChannel';
import { createPhone, launchStoreOn } from '../support/phone';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

test('without the native module, no watch is supported and saving works', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  const app = await launchStoreOn({ ...createPhone(), watchChannel: createDeviceWatchChannel() });

  await app.saveValue(4);

  expect(app.watchChannel.isSupported).toBe(false);
  expect(app.readEntries()).toHaveLength(1);
});

test('states and results go to their own native functions, as JSON', async () => {
  const watchLink = {
    sendState: jest.fn(),
    sendResult: jest.fn(),
    readInbox: async () => [{ inboxId: 'a', receivedAt: 0, payload: '{"messageId":"m"}' }],
    removeFromInbox: jest.fn(),
    addListener: () => ({ remove: () => {} }),
  };
  requireOptionalNativeModule.mockReturnValue(watchLink);

  await launchStoreOn({ ...createPhone(), watchChannel: createDeviceWatchChannel() });

  expect(JSON.parse(watchLink.sendState.mock.lastCall[0])).toMatchObject({ slot: 'morning' });
  expect(JSON.parse(watchLink.sendResult.mock.lastCall[0])).toMatchObject({ messageId: 'm' });
  expect(watchLink.removeFromInbox).toHaveBeenCalledWith('a');
});
