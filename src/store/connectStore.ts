import type { Unsubscribe } from '../services/subscription';
import type { AppStore, StoreAdapters } from './createStore';
import { selectWatchState } from './selectors';
import { synchronizeClock } from './thunks/lifecycle';
import { processWatchInbox } from './thunks/watch';

/** Feeds clock ticks and watch messages into `store`, and sends the watch each new state. */
export function connectStore(store: AppStore, { clock, watchChannel }: StoreAdapters): Unsubscribe {
  let sentStateJson: string | undefined;

  function sendWatchState(): void {
    if (!watchChannel.isSupported || store.getState().diary.status !== 'ready') return;
    const message = selectWatchState(store.getState());
    const json = JSON.stringify(message);
    if (json === sentStateJson) return;
    try {
      watchChannel.send(message);
      sentStateJson = json;
    } catch {
      // A throw would fail the dispatch that is in progress. The next store change retries.
    }
  }

  const subscriptions = [
    store.subscribe(sendWatchState),
    clock.subscribe(() => void store.dispatch(synchronizeClock())),
    watchChannel.subscribe(() => void store.dispatch(processWatchInbox())),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
