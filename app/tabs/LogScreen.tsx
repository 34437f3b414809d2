import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Screen } from '../../src/components/common/Screen';
import { CheckInForm } from '../../src/components/entry/CheckInForm';
import { MODE_NAMES } from '../../src/constants/modes';
import { SLOT_NAMES } from '../../src/constants/slots';
import { useAppSelector } from '../../src/hooks/useAppStore';
import { selectCurrentSlot } from '../../src/store/selectors';

export function LogScreen(): ReactElement {
  const currentSlot = useAppSelector(selectCurrentSlot);
  const announcedSlot = useRef(currentSlot);

  useEffect(() => {
    if (announcedSlot.current === currentSlot) return;
    announcedSlot.current = currentSlot;
    AccessibilityInfo.announceForAccessibility(
      `${SLOT_NAMES[currentSlot.slot]} check-in is open for ${MODE_NAMES[currentSlot.mode]}`,
    );
  }, [currentSlot]);

  return (
    <Screen>
      {/* The key discards the draft, so a value chosen on one scale is never saved on the other. */}
      <CheckInForm key={currentSlot.mode} />
    </Screen>
  );
}
