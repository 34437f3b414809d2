import { deleteAllData } from '../../src/store/thunks/deleteAll';
import { updatePreferences } from '../../src/store/thunks/settings';
import { buildEntry } from '../support/builders';
import { launchStore } from '../support/phone';

describe('rule 28: state', () => {
  test('carries the slot, its windows, the labels and the saved value', async () => {
    const app = await launchStore({
      mode: 'mood',
      entries: [buildEntry('2027-01-10', 'mood', 'day', 7)],
    });

    expect(app.watchChannel.getStates()).toEqual([
      {
        type: 'state',
        localDate: '2027-01-10',
        slot: 'day',
        mode: 'mood',
        modeName: 'Mood',
        isSetUp: true,
        numericDisplay: false,
        dayStartHour: 4,
        slotWindows: [
          { id: 'day', name: 'Day', startHour: 4, endHour: 17 },
          { id: 'evening', name: 'Evening', startHour: 17, endHour: 28 },
        ],
        labels: expect.arrayContaining(['0 · Awful', '10 · Great']),
        initialValue: 5,
        savedValue: 7,
      },
    ]);
  });

  test.each([
    ['a pending switch', (app) => app.selectMode('mood'), { mode: 'mood', slot: 'day' }],
    ['a save', (app) => app.saveValue(0), { savedValue: 0 }],
    ['a new slot', (app) => app.moveClockTo('2027-01-10T12:00+00:00'), { slot: 'midday' }],
    ['Delete all', (app) => app.dispatch(deleteAllData()), { isSetUp: false }],
    [
      'numeric display',
      (app) => app.dispatch(updatePreferences({ numericDisplay: true })),
      { numericDisplay: true, labels: expect.arrayContaining(['6 / 10']) },
    ],
  ])('is sent again after %s', async (_name, changeState, expectedFields) => {
    const app = await launchStore();

    await changeState(app);

    expect(app.watchChannel.getStates().slice(1)).toMatchObject([expectedFields]);
  });

  test('is not sent again while nothing changes', async () => {
    const app = await launchStore();

    await app.moveClockTo('2027-01-10T10:01+00:00');

    expect(app.watchChannel.getStates()).toHaveLength(1);
  });

  test('that cannot be sent does not affect a save', async () => {
    const app = await launchStore();
    app.watchChannel.send = () => {
      throw new Error('Simulated link failure');
    };

    await app.saveValue(4);

    expect(app.getState().confirmation).toMatchObject({ entry: { value: 4 } });
  });
});
