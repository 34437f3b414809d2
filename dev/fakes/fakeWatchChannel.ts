import type { EntryResultMessage, StateMessage } from '../../src/domain/watchMessages';
import type { InboxMessage, WatchChannel } from '../../src/services/watchChannel';
import { createEmitter } from './emitter';

/** The phone's end of the link, with its inbox in memory. */
export class FakeWatchChannel implements WatchChannel {
  isSupported = true;
  inbox: InboxMessage[] = [];
  private receivedCount = 0;
  private readonly arrivals = createEmitter();
  readonly subscribe = this.arrivals.subscribe;

  constructor(readonly send: (message: StateMessage | EntryResultMessage) => void) {}

  async readInbox(): Promise<InboxMessage[]> {
    return [...this.inbox];
  }

  async removeFromInbox(inboxId: string): Promise<void> {
    this.inbox = this.inbox.filter((message) => message.inboxId !== inboxId);
  }

  /** Does what the native module does when a message arrives from the watch. */
  receivePayload(payload: string, receivedAt: number): void {
    this.receivedCount += 1;
    this.inbox.push({ inboxId: String(this.receivedCount), receivedAt, payload });
    this.arrivals.emit();
  }
}
