import { FakeWatchChannel } from '../../dev/fakes/fakeWatchChannel';

export function createRecordingWatchChannel() {
  const sent = [];
  return Object.assign(new FakeWatchChannel((message) => sent.push(message)), {
    getStates: () => sent.filter(({ type }) => type === 'state'),
    getResults: () => sent.filter(({ type }) => type === 'entryResult'),
  });
}
