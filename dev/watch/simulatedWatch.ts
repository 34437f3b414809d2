import { toIsoDateTime, toWallClock } from '../../src/domain/time';
import { isSameSlot } from '../../src/domain/slots';
import type { SlotKey } from '../../src/domain/types';
import type {
  EntryMessage,
  EntryResultMessage,
  StateMessage,
} from '../../src/domain/watchMessages';
import type { Clock } from '../../src/services/clock';
import { createEmitter } from '../fakes/emitter';
import { FakeWatchChannel } from '../fakes/fakeWatchChannel';

/** "Saved" goes away by itself. A rejection stays until the user dismisses it. */
const SAVED_DISPLAY_MS = 3000;

export interface WatchSlot extends SlotKey {
  name: string;
}

export interface Submission {
  entry: EntryMessage;
  slotName: string;
  /** Undefined until the phone answers. */
  answer?: EntryResultMessage;
}

/** The watch's side of the protocol, as targets/watch/DiaryModel.swift implements it. */
export class SimulatedWatch {
  readonly changes = createEmitter();
  readonly channel = new FakeWatchChannel((message) => {
    this.undeliveredMessages.push(message);
    this.deliverToWatch();
  });

  isConnected = true;
  state: StateMessage | undefined;
  /** Oldest first. A submission stays until it is answered and the user has seen the answer. */
  submissions: Submission[] = [];
  private undeliveredMessages: (StateMessage | EntryResultMessage)[] = [];

  constructor(
    private readonly clock: Clock,
    private readonly createId: () => string,
  ) {}

  /** Finds the slot from the windows in `state` alone, as the watch must when out of reach. */
  getCurrentSlot(): WatchSlot | undefined {
    if (!this.state) return undefined;
    const { dayStartHour, slotWindows, mode } = this.state;
    const wallClock = toWallClock(this.clock.getCurrentTime());
    const dayOffset = wallClock.hour() < dayStartHour ? 1 : 0;
    const hour = wallClock.hour() + 24 * dayOffset;
    const window = slotWindows.find(
      ({ startHour, endHour }) => hour >= startHour && hour < endHour,
    );
    const localDate = wallClock.subtract(dayOffset, 'day').format('YYYY-MM-DD');
    return window && { localDate, slot: window.id, mode, name: window.name };
  }

  /** Returns the value queued for `slot`, or else the one that the phone has stored. */
  getSavedValue(slot: WatchSlot): number | undefined {
    const queued = this.submissions.findLast(
      ({ entry, answer }) => !answer && isSameSlot(entry, slot),
    );
    if (queued) return queued.entry.value;
    return this.state && isSameSlot(this.state, slot)
      ? (this.state.savedValue ?? undefined)
      : undefined;
  }

  submitValue(value: number): void {
    const currentSlot = this.getCurrentSlot();
    if (!currentSlot) return;
    const { name, ...slotKey } = currentSlot;
    const time = this.clock.getCurrentTime();
    const entry: EntryMessage = {
      type: 'entry',
      messageId: this.createId(),
      ...slotKey,
      value,
      recordedAt: toIsoDateTime(time),
      tzOffsetMin: time.tzOffsetMin,
    };
    this.submissions.push({ entry, slotName: name });
    this.deliverToPhone();
    this.changes.emit();
  }

  dismissAnswer(submission: Submission): void {
    this.submissions = this.submissions.filter((other) => other !== submission);
    this.changes.emit();
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.deliverToWatch();
    this.deliverToPhone();
    this.changes.emit();
  }

  private deliverToPhone(): void {
    if (!this.isConnected) return;
    for (const { entry } of this.submissions.filter(({ answer }) => !answer)) {
      this.channel.receivePayload(JSON.stringify(entry), this.clock.getCurrentTime().epochMs);
    }
  }

  private deliverToWatch(): void {
    if (!this.isConnected) return;
    for (const message of this.undeliveredMessages.splice(0)) {
      if (message.type === 'state') {
        this.state = message;
      } else {
        const submission = this.submissions.find(
          ({ entry }) => entry.messageId === message.messageId,
        );
        if (!submission || submission.answer) continue;
        submission.answer = message;
        if (message.result === 'saved') {
          setTimeout(() => this.dismissAnswer(submission), SAVED_DISPLAY_MS);
        }
      }
    }
    this.changes.emit();
  }
}
