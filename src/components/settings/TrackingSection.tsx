import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppStore';
import { useSettingChange } from '../../hooks/useSettingChange';
import { selectSettings } from '../../store/selectors';
import { selectMode, updatePreferences } from '../../store/thunks/settings';
import { WriteErrorNotice } from '../common/Notice';
import { SUBJECT_QUESTION } from '../common/SubjectLabelField';
import { ModeSelector } from './ModeSelector';
import { SettingsGroup, SettingsSection } from './SettingsGroup';
import { ActionRow, SettingsRow } from './SettingsRow';
import { Toggle } from './Toggle';

export function TrackingSection({ onEditLabel }: { onEditLabel: () => void }): ReactElement {
  const settings = useAppSelector(selectSettings);
  const { applyChange, hasFailed } = useSettingChange();
  return (
    <SettingsSection title="Tracking">
      <ModeSelector settings={settings} onSelect={(mode) => applyChange(selectMode(mode))} />
      {hasFailed && <WriteErrorNotice />}
      <SettingsGroup>
        <ActionRow
          icon="person-outline"
          title={SUBJECT_QUESTION}
          value={settings.subjectLabel}
          onPress={onEditLabel}
        />
        <SettingsRow icon="calculator-outline" title="Show numbers only">
          <Toggle
            label="Show numbers only"
            isOn={settings.numericDisplay}
            onChange={(numericDisplay) => applyChange(updatePreferences({ numericDisplay }))}
          />
        </SettingsRow>
      </SettingsGroup>
    </SettingsSection>
  );
}
