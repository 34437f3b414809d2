import type { ReactElement } from 'react';

import { ClockPanel } from './ClockPanel';
import { DiaryPanel } from './DiaryPanel';
import { FaultPanel } from './FaultPanel';
import { ReminderPanels } from './ReminderPanels';
import { WatchPanel } from './WatchPanel';

export function DevTools({ restartApp }: { restartApp: () => void }): ReactElement {
  return (
    <aside aria-label="Dev tools" className="tools">
      <ClockPanel />
      <DiaryPanel restartApp={restartApp} />
      <WatchPanel />
      <FaultPanel />
      <ReminderPanels />
    </aside>
  );
}
