import type { ReactElement } from 'react';

import { previewSettings } from '../environment';
import { Buttons, Panel, SettingSelect, usePreviewValues } from './controls';

export function FaultPanel(): ReactElement {
  const { nextFault } = usePreviewValues();
  return (
    <Panel title="Faults">
      <Buttons
        actions={{
          'Fail the next write': () => previewSettings.update({ nextFault: 'write' }),
          'Fail the next read': () => previewSettings.update({ nextFault: 'read' }),
          'Fail the next export': () => previewSettings.update({ nextFault: 'share' }),
          'Crash the time picker': () => previewSettings.update({ nextFault: 'picker' }),
          'Clear fault': () => previewSettings.update({ nextFault: null }),
        }}
      />
      <p>Armed: {nextFault ?? 'nothing'}</p>
      <SettingSelect
        label="Storage delay"
        name="delayMs"
        options={{ None: 0, '1 second': 1000, '1 minute': 60_000 }}
      />
    </Panel>
  );
}
