import * as fc from 'fast-check';

import { selectCurrentSlot } from '../../src/store/selectors';
import { launchStore } from '../support/phone';

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('save'), value: fc.nat(10) }) },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constant('select'), mode: fc.constantFrom('pain', 'mood') }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('advance'), minuteCount: fc.nat(600) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('restart') }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('failWrite'), skipCount: fc.nat(2) }) },
);

// Each start precedes the turn of a month. The last two also precede a daylight-saving change.
const startArbitrary = fc.constantFrom(
  { time: '2026-12-31T08:00+05:30', timeZone: 'Asia/Kolkata' },
  { time: '2024-03-30T15:00+00:00', timeZone: 'Europe/London' },
  { time: '2027-10-30T15:00+01:00', timeZone: 'Europe/London' },
);

/** Works out the slot's key from the specification's windows, without the app's code. */
function getExpectedKey(mode, { epochMs, tzOffsetMin }) {
  const wallClock = new Date(epochMs + tzOffsetMin * 60_000);
  const hour = wallClock.getUTCHours();
  if (hour < 4) wallClock.setUTCDate(wallClock.getUTCDate() - 1);
  let slot = hour < 12 ? 'morning' : 'midday';
  if (mode === 'mood') slot = 'day';
  if (hour < 4 || hour >= 17) slot = 'evening';
  return `${wallClock.toISOString().slice(0, 10)} ${slot} ${mode}`;
}

const getKey = ({ localDate, slot, mode }) => `${localDate} ${slot} ${mode}`;

async function applyStep(app, step, confirmedValues) {
  if (step.type === 'save') {
    const key = getExpectedKey(selectCurrentSlot(app.getState()).mode, app.clock.getCurrentTime());
    await app.saveValue(step.value).then(
      () => confirmedValues.set(key, step.value),
      () => {},
    );
  }
  if (step.type === 'select') {
    const isWritten = await app.selectMode(step.mode).then(
      () => true,
      () => false,
    );
    if (isWritten) expect(selectCurrentSlot(app.getState()).mode).toBe(step.mode);
  }
  if (step.type === 'advance') app.clock.advanceMinutes(step.minuteCount);
  if (step.type === 'restart') await app.restart();
  if (step.type === 'failWrite') app.storage.failWrite(step.skipCount);
}

test('random saves, switches, clock moves, restarts and failed writes keep the diary sound', async () => {
  const property = fc.asyncProperty(
    startArbitrary,
    fc.array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' }),
    async (start, steps) => {
      const app = await launchStore(start);
      const confirmedValues = new Map();

      for (const step of [...steps, { type: 'restart' }]) {
        const modeBefore = selectCurrentSlot(app.getState()).mode;
        const endedEntries = app
          .readEntries()
          .filter(
            (entry) => getKey(entry) !== getExpectedKey(entry.mode, app.clock.getCurrentTime()),
          );

        await applyStep(app, step, confirmedValues);

        const entries = app.readEntries();
        // Keys are unique.
        expect(new Set(entries.map(getKey)).size).toBe(entries.length);
        // An ended slot's entry never changes.
        expect(entries).toEqual(expect.arrayContaining(endedEntries));
        // Storage holds exactly the confirmed saves, each in the scale that was on screen.
        expect(new Map(entries.map((entry) => [getKey(entry), entry.value]))).toEqual(
          confirmedValues,
        );
        // Only a selection changes the scale on screen.
        if (step.type !== 'select') expect(selectCurrentSlot(app.getState()).mode).toBe(modeBefore);
      }
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 200 });
});
