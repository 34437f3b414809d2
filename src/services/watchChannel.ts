import type { EntryResultMessage, StateMessage } from '../domain/watchMessages';
import type { Subscribe } from './subscription';

export interface InboxMessage {
  inboxId: string;
  /** Epoch milliseconds, stamped natively on arrival. */
  receivedAt: number;
  /** Unvalidated JSON text. */
  payload: string;
}

export interface WatchChannel {
  isSupported: boolean;
  /** Hands `message` to the OS for delivery and returns without waiting for the watch. */
  send: (message: StateMessage | EntryResultMessage) => void;
  /** Returns the persisted messages, oldest first. Each stays until `removeFromInbox`. */
  readInbox: () => Promise<InboxMessage[]>;
  removeFromInbox: (inboxId: string) => Promise<void>;
  /** Notifies when a message is added to the inbox. */
  subscribe: Subscribe;
}
