import { memo, type ReactElement } from 'react';

import { MODE_NAMES, type Mode } from '../../constants/modes';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSettingChange } from '../../hooks/useSettingChange';
import { selectSettings } from '../../store/selectors';
import { selectMode } from '../../store/thunks/settings';
import { Notice, WriteErrorNotice } from '../common/Notice';

export function formatPendingSwitch(pendingMode: Mode): string {
  return `Switching to ${MODE_NAMES[pendingMode]} from your next entry`;
}

export const PendingSwitchBanner = memo(function PendingSwitchBanner(): ReactElement | null {
  const { mode, pendingMode } = useAppSelector(selectSettings);
  const { applyChange, hasFailed } = useSettingChange();
  if (!pendingMode) return null;
  return (
    <>
      <Notice
        icon="swap-horizontal"
        tone={pendingMode}
        text={formatPendingSwitch(pendingMode)}
        action={{
          label: `Stay with ${MODE_NAMES[mode]}`,
          onPress: () => applyChange(selectMode(mode)),
        }}
      />
      {hasFailed && <WriteErrorNotice />}
    </>
  );
});
