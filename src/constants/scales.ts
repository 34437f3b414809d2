import type { Mode } from './modes';

export const MIN_VALUE = 0;
export const MAX_VALUE = 10;

/** The slider's value in a slot without an entry. */
export const INITIAL_VALUES: Record<Mode, number> = { pain: 0, mood: 5 };

export interface ScaleLevel {
  mode: Mode;
  value: number;
  label: string;
  description: string;
  supportMessage: string;
  /** A key of assets/expressions.json. */
  drawingAssetId: string;
  /** The drawing's body colour. */
  color: string;
}

type LevelDefinition = [label: string, color: string, description: string, supportMessage: string];

// prettier-ignore
const PAIN_LEVELS: LevelDefinition[] = [
  ['No pain', '#FFF0CF', 'Comfortable. Nothing hurts.', 'A moment of ease, and worth noting.'],
  ['Very mild', '#FFE8BE', 'Barely there, and easy to forget.', 'A gentle one. Thanks for checking in.'],
  ['Discomforting', '#FFDFAE', 'Noticeable, but the day goes on.', 'Small aches count too.'],
  ['Tolerable', '#FFD4A1', 'Nags, but most things still get done.', 'An easy pace is a good pace.'],
  ['Distressing', '#FFC898', 'Distracting. Many tasks take effort.', 'It’s fine to take a break.'],
  ['Very distressing', '#FEBB92', 'Hard to ignore. Plans get cut short.', 'That’s wearing. Some things can wait.'],
  ['Intense', '#FBAD8F', 'Hard to think clearly or keep working.', 'That’s a lot to carry. Go gently.'],
  ['Very intense', '#F6A090', 'Stops most everyday activities.', 'Rest and comfort come first right now.'],
  ['Utterly horrible', '#EE9495', 'Too strong to think about anything else.', 'That’s so hard. It’s okay to ask for a hand.'],
  ['Excruciating', '#E38B9D', 'Even moving or talking is a struggle.', 'That’s so much to bear. If this pain is new or getting worse, please get medical help.'],
  ['Unbearable', '#D684A6', 'Stops everything. As bad as it gets.', 'No one should face this alone. If this pain is new or getting worse, get medical help now.'],
];

// prettier-ignore
const MOOD_LEVELS: LevelDefinition[] = [
  ['Awful', '#8F9BD9', 'Everything feels like too much.', 'No one has to face this alone. Someone trusted, a doctor or a local crisis line can help.'],
  ['Very low', '#93A6E0', 'Heavy, and hard to see past.', 'That’s a heavy one. It may help to talk to someone trusted, a doctor or a local crisis line.'],
  ['Low', '#96B3E6', 'Small things take a lot.', 'Doing a little is enough for now.'],
  ['Down', '#98C1E6', 'A cloud over the day.', 'Grey days deserve extra kindness.'],
  ['A bit flat', '#9BCEE0', 'Going through the motions.', 'Not every day has to sparkle.'],
  ['Okay', '#9FD9D6', 'Not up, not down.', 'Okay is a fine place to be.'],
  ['Fine', '#A5E0C6', 'Steady, and ticking along.', 'Steady is worth noticing too.'],
  ['Good', '#B5E5B4', 'Things feel a little lighter.', 'That’s good to hear.'],
  ['Happy', '#CDE9A4', 'Smiles come easily.', 'A lovely one to have on record.'],
  ['Very happy', '#E9EB9B', 'Bright, and it shows.', 'Here’s to more moments like this.'],
  ['Great', '#FFE48C', 'As good as it gets.', 'Wonderful. One to remember.'],
];

function createScale(mode: Mode, definitions: LevelDefinition[]): ScaleLevel[] {
  return definitions.map(([label, color, description, supportMessage], value) => ({
    mode,
    value,
    label,
    description,
    supportMessage,
    drawingAssetId: `${mode}-${value}`,
    color,
  }));
}

/** Each mode's levels, indexed by value. */
export const SCALES: Record<Mode, readonly ScaleLevel[]> = {
  pain: createScale('pain', PAIN_LEVELS),
  mood: createScale('mood', MOOD_LEVELS),
};

export const SCALE_NAMES: Record<Mode, string> = {
  pain: 'Stanford Pain Scale',
  mood: 'Mood scale',
};

export function getScaleLevel(mode: Mode, value: number): ScaleLevel {
  const level = SCALES[mode][value];
  if (!level) throw new RangeError(`value must be an integer from 0 to 10, got ${value}`);
  return level;
}

/** Returns the level's label, or "6 / 10" when `numericDisplay` is on. */
export function formatLevel(level: ScaleLevel, numericDisplay: boolean): string {
  return numericDisplay ? `${level.value} / ${MAX_VALUE}` : level.label;
}
