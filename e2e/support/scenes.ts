/** Every screen and state. The screenshot run and the accessibility tests both walk this list. */
import { encodeBackup } from '../../src/data/backupFile';
import { buildDiary, buildEntry, NO_FIRST_ENTRY } from '../../test/support/builders';
import { buildSample } from './preview';

export const LONG_LABEL = 'Grandmother Wilhelmina-Augusta';

const MIXED_WEEK = buildDiary({
  mode: 'mood',
  entries: [
    buildEntry('2027-01-05', 'pain', 'morning', 6),
    buildEntry('2027-01-05', 'pain', 'evening', 10),
    buildEntry('2027-01-06', 'pain', 'morning', 3),
    buildEntry('2027-01-06', 'pain', 'evening', 5, { source: 'watch' }),
    buildEntry('2027-01-08', 'pain', 'morning', 0),
    buildEntry('2027-01-08', 'pain', 'midday', 3),
    buildEntry('2027-01-08', 'pain', 'evening', 4),
    buildEntry('2027-01-09', 'pain', 'morning', 5),
    buildEntry('2027-01-09', 'mood', 'day', 6),
    buildEntry('2027-01-09', 'mood', 'evening', 8),
    buildEntry('2027-01-10', 'mood', 'day', 7),
  ],
});
const TODAY_ONLY = buildDiary({ entries: [buildEntry('2027-01-10', 'pain', 'morning', 6)] });
const BACKUP = encodeBackup(buildSample(400), '2027-01-09T10:00:00.000Z');

const pressButton = (name) => (app) => app.pressButton(name);
const openTab = (name) => (app) => app.openTab(name);
const selectOption = (name) => (app) => app.selectOption(name);
const pressTool = (name) => (app) => app.pressToolButton(name);
const tapTrack = (value) => (app) => app.tapTrack(value);
const saveValue = (value) => (app) => app.saveValue(value);
const typeText = (text) => (app) => app.phone.getByRole('textbox').fill(text);
const pickBackup = (content) => (app) => app.pickBackup(content);
const scrollListToEnd = (app) =>
  app.phone.getByTestId('day-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
const delayStorage = (app) =>
  app.withDevTools((tools) => tools.getByLabel('Storage delay').selectOption('1 minute'));

const toSubjectStep = [pressButton('Get started'), pressButton('Continue')];
const toHistory = openTab('History');
const toSettings = openTab('Settings');
const toPicker = [toSettings, pressButton(/^Morning reminder time/)];
const toLabel = [toSettings, pressButton(/^Who are you tracking/)];
const toDelete = [toSettings, pressButton('Delete all data')];
const diary = buildDiary();

/** `text` is what must be on screen once `steps` have run. The other fields go to Preview.open. */
// prettier-ignore
export const SCENES = [
  { name: 'onboarding-1-welcome', text: 'Get started' },
  { name: 'onboarding-2-mode', steps: [pressButton('Get started')], text: 'You can switch at any time.' },
  { name: 'onboarding-3-subject', steps: toSubjectStep, text: 'Who are you tracking?' },
  { name: 'onboarding-3-too-long', steps: [...toSubjectStep, typeText(`${LONG_LABEL}!`)], text: /^Use 30/ },
  { name: 'onboarding-4-permission', steps: [...toSubjectStep, pressButton('Continue')], text: 'Not now' },
  { name: 'onboarding-4-write-failed', simulation: { nextFault: 'write' }, steps: [...toSubjectStep, pressButton('Continue'), pressButton('Not now')], text: /^That wasn’t saved/ },
  { name: 'restore-confirm', steps: [pickBackup(BACKUP)], text: 'Restore diary' },
  { name: 'restore-refused', steps: [pickBackup(BACKUP.slice(0, 900))], text: /incomplete/ },
  { name: 'restore-running', steps: [pickBackup(BACKUP), delayStorage, pressButton('Restore diary')], text: 'Restore diary' },
  { name: 'restore-failed', simulation: { nextFault: 'write' }, steps: [pickBackup(BACKUP), pressButton('Restore diary')], text: /^Nothing was restored/ },
  { name: 'restore-done', steps: [pickBackup(BACKUP), pressButton('Restore diary')], text: 'Your diary is back' },

  { name: 'launch-loading', diary, simulation: { delayMs: 60_000 }, text: 'Opening your diary…' },
  { name: 'launch-read-failed', diary, simulation: { nextFault: 'read' }, text: 'Try again' },
  { name: 'launch-update-required', extraPairs: [['tidemark:settings', '{"version":2}']], text: 'Please update Tidemark' },
  { name: 'launch-render-error', diary, simulation: { nextFault: 'picker' }, steps: toPicker, text: 'Something went wrong' },

  { name: 'log-initial', diary, text: 'Save' },
  { name: 'log-pain', diary, steps: [tapTrack(6)], text: 'Intense' },
  { name: 'log-mood', diary: MIXED_WEEK, time: '2027-01-10T20:00Z', steps: [tapTrack(9)], text: 'Very happy' },
  { name: 'log-numeric', diary: buildDiary({ ...TODAY_ONLY.settings, entries: TODAY_ONLY.entries, numericDisplay: true, subjectLabel: 'Mum' }), time: '2027-01-10T13:00Z', steps: [tapTrack(6)], text: '6 / 10' },
  { name: 'log-long-label', diary: buildDiary({ subjectLabel: LONG_LABEL }), steps: [tapTrack(8)], text: 'Utterly horrible' },
  { name: 'log-first-save', diary: buildDiary(NO_FIRST_ENTRY), steps: [saveValue(6)], text: 'Got it' },
  { name: 'log-pending', diary: buildDiary({ pendingMode: 'mood' }), text: 'Stay with Pain' },
  { name: 'log-pending-long-label', diary: buildDiary({ mode: 'mood', pendingMode: 'pain', subjectLabel: LONG_LABEL }), steps: [tapTrack(5)], text: 'Stay with Mood' },
  { name: 'log-switched', diary: buildDiary({ pendingMode: 'mood', ...NO_FIRST_ENTRY }), steps: [saveValue(1)], text: 'Now tracking Mood' },
  { name: 'log-slot-ended', diary, steps: [tapTrack(4), (app) => app.moveClockTo('2027-01-10T12:01Z')], text: /^Morning has ended/ },
  { name: 'log-locked', diary: buildDiary({ entries: [buildEntry('2027-01-10', 'pain', 'morning', 3, { tzOffsetMin: 540 })] }), text: /^Already recorded/ },
  { name: 'log-write-failed', diary, steps: [tapTrack(7), pressTool('Fail the next write'), pressButton('Save')], text: /^That wasn’t saved/ },
  { name: 'log-corrupt-data', diary, extraPairs: [['tidemark:entries:2027-01', '{']], text: /^Part of the diary/ },

  { name: 'history-empty', diary, steps: [toHistory], text: 'Log now' },
  { name: 'history-empty-range', diary: buildDiary({ entries: [buildEntry('2026-06-01', 'pain', 'morning', 2)] }), steps: [toHistory], text: 'Show all' },
  { name: 'history-loading', diary: buildSample(30), steps: [tapTrack(1), delayStorage, toHistory], text: 'Loading history…' },
  { name: 'history-failed', diary: buildSample(30), steps: [tapTrack(1), pressTool('Fail the next read'), toHistory], text: 'Try again' },
  { name: 'history-1-entry', diary: TODAY_ONLY, steps: [toHistory], text: 'Today' },
  { name: 'history-2-entries', diary: buildDiary({ entries: [buildEntry('2027-01-08', 'pain', 'evening', 0), ...TODAY_ONLY.entries] }), steps: [toHistory], text: 'Today' },
  { name: 'history-7-days', diary: MIXED_WEEK, steps: [toHistory, selectOption('7 days')], text: 'Today' },
  { name: 'history-30-days', diary: buildSample(30), steps: [toHistory], text: 'Share' },
  { name: 'history-90-days', diary: buildSample(90), steps: [toHistory, selectOption('90 days')], text: 'Share' },
  { name: 'history-frequent-switches', diary: buildSample(90, { runDayCount: 3 }), steps: [toHistory, selectOption('90 days')], text: 'Share' },
  { name: 'history-10-years', diary: buildSample(3652), steps: [toHistory, selectOption('All')], text: 'Share' },
  { name: 'history-10-years-switching', diary: buildSample(3652, { runDayCount: 3 }), steps: [toHistory, selectOption('All')], text: 'Share' },
  { name: 'history-list', diary: MIXED_WEEK, steps: [toHistory, scrollListToEnd], text: '5 Jan' },
  { name: 'history-sharing', diary: MIXED_WEEK, steps: [toHistory, delayStorage, pressButton('Share')], text: 'Preparing…' },
  { name: 'history-share-failed', diary: MIXED_WEEK, simulation: { nextFault: 'share' }, steps: [toHistory, pressButton('Share')], text: /^The image couldn’t/ },
  { name: 'day-past', diary: MIXED_WEEK, steps: [toHistory, scrollListToEnd, pressButton(/^Wednesday 6/)], text: '20:05 · From watch' },
  { name: 'day-both-modes', diary: MIXED_WEEK, steps: [toHistory, pressButton(/^Saturday 9 January. Mood/)], text: '9 January 2027' },
  { name: 'day-today', diary: TODAY_ONLY, time: '2027-01-10T13:00Z', steps: [toHistory, pressButton(/^Sunday 10/)], text: 'Open now' },

  { name: 'settings', diary, steps: [toSettings], text: 'Notifications are allowed' },
  { name: 'settings-pending', diary: buildDiary({ subjectLabel: LONG_LABEL }), steps: [toSettings, selectOption('Mood')], text: 'Next entry' },
  { name: 'settings-write-failed', diary, steps: [toSettings, pressTool('Fail the next write'), selectOption('Mood')], text: /^That wasn’t saved/ },
  { name: 'settings-denied', diary, simulation: { permission: 'denied' }, steps: [toSettings], text: 'Open Settings' },
  { name: 'settings-undetermined', diary, simulation: { permission: 'undetermined' }, steps: [toSettings], text: 'Allow' },
  { name: 'settings-reminders-off', diary: buildDiary({ remindersEnabled: false }), steps: [toSettings], text: 'About Tidemark' },
  { name: 'settings-time-picker', diary, steps: toPicker, text: 'Set time' },
  { name: 'settings-time-refused', diary, steps: [...toPicker, (app) => app.phone.getByLabel('Reminder time', { exact: true }).fill('13:00'), pressButton('Set time')], text: /^Morning runs/ },
  { name: 'settings-backup-running', diary, steps: [toSettings, delayStorage, pressButton('Save a backup')], text: 'Preparing the backup…' },
  { name: 'settings-backup-failed', diary, simulation: { nextFault: 'share' }, steps: [toSettings, pressButton('Save a backup')], text: /^The backup couldn’t/ },
  { name: 'label-edit', diary, steps: toLabel, text: '2 of 30 characters' },
  { name: 'label-blank', diary, steps: [...toLabel, typeText(' ')], text: /^Enter a name/ },
  { name: 'label-unsaved', diary, steps: [...toLabel, typeText('Mum'), pressButton('Back')], text: 'Discard' },
  { name: 'delete', diary: MIXED_WEEK, steps: toDelete, text: '11 entries' },
  { name: 'delete-typed', diary: MIXED_WEEK, steps: [...toDelete, typeText('DELETE')], text: 'Delete everything' },
  { name: 'delete-failed', diary: MIXED_WEEK, steps: [...toDelete, typeText('DELETE'), pressTool('Fail the next write'), pressButton('Delete everything')], text: /^Not everything/ },
  { name: 'about', diary, steps: [toSettings, pressButton('About Tidemark')], text: /^Version/ },
];

export async function openScene(app, { steps = [], text, simulation, ...options }, fontScale = 1) {
  await app.open({ ...options, simulation: { ...simulation, fontScale } });
  for (const step of steps) await step(app);
  await app.getText(text).first().scrollIntoViewIfNeeded();
}
