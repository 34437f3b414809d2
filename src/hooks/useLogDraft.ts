import { useEffect, useRef, useState } from 'react';

import { INITIAL_VALUES } from '../constants/scales';
import type { SlotId } from '../constants/slots';
import { getSlotKey, isSameSlot } from '../domain/slots';
import type { SlotKey } from '../domain/types';
import { playSelectionHaptic } from '../services/haptics';
import { useAdapters } from './useAdapters';
import { useAppStateChange } from './useAppStateChange';

interface Draft {
  value: number;
  /** The slot in which the slider was first moved. */
  startSlot: SlotKey;
  isUnsaved: boolean;
}

interface LogDraft {
  value: number;
  /** Set when an unsaved value has been carried across a slot boundary. */
  endedSlot: SlotId | undefined;
  setValue: (value: number) => void;
  discardDraft: () => void;
}

/** Holds the slider's value for one mode. The caller remounts when the mode changes. */
export function useLogDraft(currentSlot: SlotKey, savedValue: number | undefined): LogDraft {
  const { clock } = useAdapters();
  const [latestDraft, setDraft] = useState<Draft | null>(null);
  const backgroundSlot = useRef<SlotKey | null>(null);

  const hasSlotEnded = latestDraft !== null && !isSameSlot(latestDraft.startSlot, currentSlot);
  const draft = hasSlotEnded && !latestDraft.isUnsaved ? null : latestDraft;

  useAppStateChange((status) => {
    const slot = getSlotKey(currentSlot.mode, clock.getCurrentTime());
    if (status === 'background') backgroundSlot.current = slot;
    if (status === 'active' && backgroundSlot.current) {
      if (!isSameSlot(backgroundSlot.current, slot)) setDraft(null);
      backgroundSlot.current = null;
    }
  });

  const movedValue = latestDraft?.value;
  useEffect(() => {
    if (movedValue !== undefined) playSelectionHaptic();
  }, [movedValue]);

  function setValue(value: number): void {
    const startSlot = draft?.startSlot ?? currentSlot;
    // A drag reports the same value many times. Keeping the object avoids a render for each.
    setDraft((previous) =>
      previous?.value === value && previous.startSlot === startSlot
        ? previous
        : { value, startSlot, isUnsaved: value !== savedValue },
    );
  }

  return {
    value: draft?.value ?? savedValue ?? INITIAL_VALUES[currentSlot.mode],
    endedSlot: hasSlotEnded ? draft?.startSlot.slot : undefined,
    setValue,
    discardDraft: () => setDraft(null),
  };
}
