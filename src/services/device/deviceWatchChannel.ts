import { requireOptionalNativeModule, type NativeModule } from 'expo';

import type { InboxMessage, WatchChannel } from '../watchChannel';

/** Implemented in modules/watch-link/ios/WatchLinkModule.swift. */
declare class WatchLinkModule extends NativeModule<{ onInboxChange: () => void }> {
  sendState(json: string): void;
  sendResult(json: string): void;
  readInbox(): Promise<InboxMessage[]>;
  removeFromInbox(inboxId: string): Promise<void>;
}

/** The native module exists only on iOS. Without it, the channel is unsupported and inert. */
export function createDeviceWatchChannel(): WatchChannel {
  const watchLink = requireOptionalNativeModule<WatchLinkModule>('WatchLink');
  return {
    isSupported: watchLink !== null,

    send(message) {
      const json = JSON.stringify(message);
      if (message.type === 'state') watchLink?.sendState(json);
      else watchLink?.sendResult(json);
    },

    readInbox: async () => watchLink?.readInbox() ?? [],

    removeFromInbox: async (inboxId) => watchLink?.removeFromInbox(inboxId),

    subscribe(listener) {
      const subscription = watchLink?.addListener('onInboxChange', listener);
      return () => subscription?.remove();
    },
  };
}
