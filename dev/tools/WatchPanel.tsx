import type { ReactElement } from 'react';

import { clock, watch } from '../environment';
import { WatchFace } from '../watch/WatchFace';
import { Panel, useRenderOn } from './controls';

export function WatchPanel(): ReactElement {
  useRenderOn(watch.changes.subscribe);
  useRenderOn(clock.subscribe);
  return (
    <Panel title="Watch">
      <WatchFace watch={watch} />
      <label>
        Watch connected
        <input
          type="checkbox"
          role="switch"
          checked={watch.isConnected}
          onChange={(event) => watch.setConnected(event.target.checked)}
        />
      </label>
    </Panel>
  );
}
