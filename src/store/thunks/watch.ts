import { parseWatchPayload } from '../../data/watchPayload';
import { getMonth } from '../../domain/time';
import { evaluateWatchEntry, toCheckIn } from '../../domain/watchEntry';
import {
  createResultMessage,
  type EntryMessage,
  type EntryResult,
} from '../../domain/watchMessages';
import type { InboxMessage } from '../../services/watchChannel';
import { confirmationDismissed } from '../confirmationSlice';
import type { AppThunk } from '../createStore';
import { selectEffectiveMode, selectSettings } from '../selectors';
import { refreshTime } from './loading';
import { writeCheckIn } from './writeCheckIn';

function applyWatchEntry(
  message: EntryMessage,
  receivedAtMs: number,
): AppThunk<Promise<EntryResult>> {
  return (dispatch, getState, { repository, clock }) =>
    repository.enqueue(async ({ reader, writer }) => {
      const receivedAt = {
        epochMs: receivedAtMs,
        tzOffsetMin: clock.getOffsetMinutes(receivedAtMs),
      };
      const monthEntries = await reader.readEntries([getMonth(message.localDate)]);
      const settings = selectSettings(getState());
      const outcome = evaluateWatchEntry(message, receivedAt, settings, monthEntries);
      if (outcome !== 'store') return outcome;

      const writeTime = clock.getCurrentTime();
      await dispatch(writeCheckIn(writer, toCheckIn(message), monthEntries, writeTime));
      dispatch(confirmationDismissed());
      return 'saved';
    });
}

function processInboxMessage({ inboxId, receivedAt, payload }: InboxMessage): AppThunk {
  return async (dispatch, getState, { watchChannel }) => {
    const { messageId, message } = parseWatchPayload(payload);
    const result = message ? await dispatch(applyWatchEntry(message, receivedAt)) : 'invalid';
    if (messageId !== undefined) {
      watchChannel.send(createResultMessage(messageId, result, selectEffectiveMode(getState())));
    }
    await watchChannel.removeFromInbox(inboxId);
  };
}

/** Applies and answers the watch's messages in arrival order. Never rejects. */
export function processWatchInbox(): AppThunk {
  return (dispatch, getState, { watchChannel, watchQueue }) =>
    watchQueue(async () => {
      try {
        for (const inboxMessage of await watchChannel.readInbox()) {
          // A message can wake the app in the background, where the clock's timer has not run.
          await dispatch(refreshTime());
          if (getState().diary.status !== 'ready') return;
          await dispatch(processInboxMessage(inboxMessage));
        }
      } catch {
        // The failed message stays in the inbox, unanswered, for the next call.
      }
    });
}
