import './watch.css';

import { useState, type ReactElement } from 'react';

import { Expression } from '../../src/components/common/Expression';
import { Icon, type IconName } from '../../src/components/common/Icon';
import { DARK_PALETTE, type Palette } from '../../src/constants/colors';
import { formatSlotKey } from '../../src/domain/slots';
import type { StateMessage } from '../../src/domain/watchMessages';
import { FIXED_LIGHT_THEME, ThemeContext } from '../../src/hooks/useTheme';
import type { SimulatedWatch, WatchSlot } from './simulatedWatch';

const WATCH_THEME = { ...FIXED_LIGHT_THEME, colors: DARK_PALETTE, isDark: true };

interface StatusProps {
  icon: IconName;
  color: keyof Palette;
  title: string;
  detail?: string;
  onDismiss?: () => void;
}

function Status({ icon, color, title, detail, onDismiss }: StatusProps): ReactElement {
  return (
    <div className="watch-status">
      <Icon name={icon} color={color} size={46} />
      <strong>{title}</strong>
      {detail && <span>{detail}</span>}
      {onDismiss && (
        <button type="button" onClick={onDismiss}>
          Done
        </button>
      )}
    </div>
  );
}

function LogView(props: {
  watch: SimulatedWatch;
  state: StateMessage;
  slot: WatchSlot;
}): ReactElement {
  const { watch, state, slot } = props;
  const savedValue = watch.getSavedValue(slot);
  const [draftValue, setDraftValue] = useState<number>();
  const value = draftValue ?? savedValue ?? state.initialValue;
  const stepValue = (step: number): void =>
    setDraftValue(Math.min(state.labels.length - 1, Math.max(0, value + step)));

  return (
    <div className="watch-log" onWheel={(event) => stepValue(-Math.sign(event.deltaY))}>
      <div className="watch-row">
        <span>{slot.name}</span>
        <span style={{ color: DARK_PALETTE[state.mode] }}>{state.modeName}</span>
      </div>
      <div className="watch-row">
        <button type="button" aria-label="Lower on watch" onClick={() => stepValue(-1)}>
          −
        </button>
        <Expression mode={state.mode} value={value} size={100} />
        <button type="button" aria-label="Higher on watch" onClick={() => stepValue(1)}>
          +
        </button>
      </div>
      <strong>{state.labels[value]}</strong>
      <button
        type="button"
        className="watch-save"
        aria-label="Save on watch"
        onClick={() => watch.submitValue(value)}
      >
        {savedValue === undefined ? 'Save' : 'Update'}
      </button>
    </div>
  );
}

function WatchScreen({ watch }: { watch: SimulatedWatch }): ReactElement {
  const [acknowledgedMessageId, setAcknowledgedMessageId] = useState<string>();
  const answered = watch.submissions.find(({ answer }) => answer);
  const waiting = watch.submissions.at(-1);
  const slot = watch.getCurrentSlot();

  if (answered?.answer) {
    const summary = `${answered.slotName}, ${answered.entry.value}`;
    const isSaved = answered.answer.result === 'saved';
    return (
      <Status
        icon={isSaved ? 'checkmark-circle' : 'alert-circle-outline'}
        color={isSaved ? 'success' : 'danger'}
        title={answered.answer.text}
        detail={isSaved ? summary : `${summary} was not saved`}
        onDismiss={() => watch.dismissAnswer(answered)}
      />
    );
  }
  if (waiting && waiting.entry.messageId !== acknowledgedMessageId) {
    return (
      <Status
        icon="time-outline"
        color="accent"
        title="Waiting for your phone"
        detail={`${waiting.slotName}, ${waiting.entry.value}`}
        onDismiss={() => setAcknowledgedMessageId(waiting.entry.messageId)}
      />
    );
  }
  if (!watch.state?.isSetUp || !slot) {
    return (
      <Status icon="phone-portrait-outline" color="accent" title="Log once on your phone first" />
    );
  }
  return <LogView key={formatSlotKey(slot)} watch={watch} state={watch.state} slot={slot} />;
}

export function WatchFace({ watch }: { watch: SimulatedWatch }): ReactElement {
  return (
    <div className="watch" data-testid="watch-face">
      <ThemeContext value={WATCH_THEME}>
        <WatchScreen watch={watch} />
      </ThemeContext>
    </div>
  );
}
