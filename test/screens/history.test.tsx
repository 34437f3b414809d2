import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleDiary } from '../../dev/sampleDiary';
import { localization } from '../fakes/expoLocalization';
import { buildEntry, parseTime } from '../support/builders';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  saveValue,
} from '../support/renderApp';

const HIDDEN = { includeHiddenElements: true };
const TODAY_ENTRY = buildEntry('2027-01-10', 'pain', 'morning', 6);
const MIXED_DAY = [
  buildEntry('2027-01-09', 'pain', 'morning', 3),
  buildEntry('2027-01-09', 'mood', 'evening', 8),
];

async function openHistory(options) {
  const app = await renderApp(options);
  await openTab('History');
  return app;
}

/** ICU versions differ on the comma after the weekday. */
const getRowNames = () =>
  screen
    .getAllByRole('button', { name: /Evening: / })
    .map(({ props }) => props.accessibilityLabel.replace(',', ''));

test('the empty state leads to Log', async () => {
  await openHistory();
  expect(screen.getByText("No entries yet — log how you're doing now")).toBeOnTheScreen();

  await pressButton('Log now');

  expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
});

test('an update is in History at once', async () => {
  await openHistory({ entries: [TODAY_ENTRY] });
  await openTab('Log');
  await saveValue(2);

  await openTab('History');

  expect(getRowNames()[0]).toContain('Morning: 2.');
});

test('rule 19: a day in both modes has two rows, newest first, and a divider', async () => {
  await openHistory({ entries: MIXED_DAY });

  expect(getRowNames()).toEqual([
    'Saturday 9 January. Mood. Day: no entry. Evening: 8.',
    'Saturday 9 January. Pain. Morning: 3. Mid-day: no entry. Evening: no entry.',
  ]);
  // One in the chart and one in the list.
  expect(screen.getAllByText('Switched to Mood')).toHaveLength(2);
});

test('rule 23: a value of 0 fills its cell, and each blank is dashed', async () => {
  await openHistory({ entries: [{ ...TODAY_ENTRY, value: 0 }] });

  expect(screen.getByTestId('filled-cell')).toHaveTextContent('0');
  expect(screen.getAllByTestId('blank-cell')).toHaveLength(2);
  expect(screen.getAllByTestId('blank-cell')[0]).toHaveStyle({ borderStyle: 'dashed' });
});

test('rule 21: the default range starts 29 days ago and includes later dates', async () => {
  const dates = ['2026-12-11', '2026-12-12', '2027-02-03'];

  await openHistory({ entries: dates.map((date) => buildEntry(date, 'pain', 'morning', 1)) });

  expect(getRowNames().map((name) => name.split('.')[0])).toEqual([
    'Wednesday 3 February',
    'Saturday 12 December 2026',
  ]);
});

test('rule 21: an empty range offers All', async () => {
  await openHistory({ entries: [buildEntry('2026-06-01', 'pain', 'morning', 1)] });
  await pressControl('radio', '7 days');
  expect(screen.getByText('No entries in the last 7 days')).toBeOnTheScreen();

  await pressButton('Show all');

  expect(getRowNames()).toHaveLength(1);
});

test('rule 22: the chart and the figures are spoken per mode', async () => {
  await openHistory({ entries: [...MIXED_DAY, TODAY_ENTRY] });

  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
    'Chart, 9 January 2027 to 10 January 2027. Pain went from a daily average of 3.0 to 6.0. Mood averaged 8.0 on one day.',
    'Pain, 10 is worst: average 4.5, lowest 3, highest 6, 2 entries.',
    'Mood, 10 is best: average 8.0, lowest 8, highest 8, 1 entry.',
  ]);
});

test('rule 33: a failed read offers another try, and is not shown as an empty diary', async () => {
  const app = await renderApp({ entries: [buildEntry('2026-12-20', 'pain', 'morning', 1)] });
  app.storage.failReads();
  await openTab('History');
  expect(screen.queryByText(/^No entries/)).toBeNull();
  app.storage.clearFaults();

  await pressButton('Try again');

  expect(getRowNames()).toHaveLength(1);
});

test.each([30, 3652])('opening 30 days of %i reads one month in one call', async (dayCount) => {
  const { entries } = createSampleDiary({ dayCount, now: parseTime('2027-01-10T10:00+00:00') });
  const app = await renderApp({ entries });
  app.storage.calls.length = 0;

  await openTab('History');

  expect(app.storage.calls).toEqual([{ type: 'read', keys: ['tidemark:entries:2026-12'] }]);
});

describe('Day Detail', () => {
  async function openDay(options) {
    await openHistory(options);
    await runAndSettle(() =>
      fireEvent.press(screen.getAllByRole('button', { name: /Evening: / })[0]),
    );
  }

  test('rule 11: shows the time at the entry’s own offset', async () => {
    const recordedAt = '2027-01-10T03:22:00.000Z';

    await openDay({ entries: [{ ...TODAY_ENTRY, recordedAt, tzOffsetMin: 330 }] });

    expect(screen.getByText('08:52')).toBeOnTheScreen();
  });

  test('follows the phone’s region and 12-hour setting', async () => {
    Object.assign(localization, { regionCode: 'US', uses24hourClock: false });

    await openDay({ entries: MIXED_DAY });

    expect(screen.getByText('January 9, 2027')).toBeOnTheScreen();
    expect(screen.getByText('8:05 PM')).toBeOnTheScreen();
  });

  test.each([
    ['2027-01-10T10:00+00:00', ['Later today', 'Later today']],
    ['2027-01-10T13:00+00:00', ['Open now', 'Later today']],
    ['2027-01-11T02:00+00:00', ['No entry', 'Open now']],
    ['2027-01-11T04:00+00:00', ['No entry', 'No entry']],
  ])('rule 23: at %s the blanks say %j', async (time, expectedTexts) => {
    await openDay({ entries: [TODAY_ENTRY], time });

    const texts = screen.getAllByText(/^(No entry|Open now|Later today)$/);
    expect(texts.map(({ props }) => props.children)).toEqual(expectedTexts);
  });

  test('rule 23: shows both modes of a mixed day', async () => {
    await openDay({ entries: MIXED_DAY });

    expect(screen.getByText('Tolerable')).toBeOnTheScreen();
    expect(screen.getByText('Happy')).toBeOnTheScreen();
  });

  test('has no control but Back', async () => {
    await openDay({ entries: [TODAY_ENTRY] });

    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  });
});

describe('Share', () => {
  function layOutImage() {
    const nativeEvent = { layout: { width: 800, height: 600 } };
    return runAndSettle(() =>
      fireEvent(screen.getByTestId('share-image', HIDDEN), 'layout', { nativeEvent }),
    );
  }

  test('captures the report only after its layout', async () => {
    const app = await openHistory({ entries: [TODAY_ENTRY] });
    await pressButton('Share');
    expect(app.fileExchange.shareImage).not.toHaveBeenCalled();

    await layOutImage();

    expect(app.fileExchange.shareImage.mock.calls).toMatchObject([
      ['tidemark-history-2027-01-10.png', { width: 800, height: 600 }],
    ]);
  });

  test('rule 24: the report holds the subject, dates, scale and slot averages', async () => {
    await openHistory({ entries: [...MIXED_DAY, TODAY_ENTRY], subjectLabel: 'Mum' });

    await pressButton('Share');

    for (const text of [
      'Mum',
      '9 January 2027 to 10 January 2027',
      'Stanford Pain Scale, 0–10 · 10 is worst',
      'Morning 4.5 · Mid-day none · Evening none',
    ]) {
      expect(screen.getByTestId('share-image', HIDDEN)).toHaveTextContent(text, { exact: false });
    }
  });

  test('a failure is reported', async () => {
    const app = await openHistory({ entries: [TODAY_ENTRY] });
    app.fileExchange.shareImage.mockRejectedValue(new Error('Simulated capture failure'));
    await pressButton('Share');

    await layOutImage();

    expect(screen.getByText(/^The image couldn’t be shared/)).toBeOnTheScreen();
  });
});

test('the mounted views do not grow with the diary', async () => {
  const now = parseTime('2027-01-10T10:00+00:00');
  await openHistory({ entries: createSampleDiary({ dayCount: 3652, now }).entries });

  await pressControl('radio', 'All');

  const views = screen.getByTestId('day-list').findAll(({ type }) => typeof type === 'string');
  expect(views.length).toBeLessThan(700);
});
