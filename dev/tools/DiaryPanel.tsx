import type { ReactElement } from 'react';

import { DiaryWriter } from '../../src/data/diaryWriter';
import { getMonthKey } from '../../src/data/keys';
import { getDiaryDate, getMonth } from '../../src/domain/time';
import { clock, previewSettings, storage } from '../environment';
import { DEFAULT_PREVIEW_VALUES } from '../previewSettings';
import { createSampleDiary, toStoragePairs } from '../sampleDiary';
import { Buttons, Panel, SettingSelect } from './controls';

export function DiaryPanel({ restartApp }: { restartApp: () => void }): ReactElement {
  async function loadSample(dayCount: number): Promise<void> {
    const diary = createSampleDiary({ dayCount, now: clock.getCurrentTime() });
    await new DiaryWriter(storage).deleteAll();
    await storage.multiSet(toStoragePairs(diary));
    restartApp();
  }

  async function corruptCurrentMonth(): Promise<void> {
    const month = getMonth(getDiaryDate(clock.getCurrentTime()));
    await storage.setItem(getMonthKey(month), '{"version":1,"data":[{');
    restartApp();
  }

  async function resetPreview(): Promise<void> {
    await new DiaryWriter(storage).deleteAll();
    previewSettings.update(DEFAULT_PREVIEW_VALUES);
    restartApp();
  }

  return (
    <Panel title="Diary">
      <Buttons
        actions={{
          'Sample: 30 days': () => loadSample(30),
          'Sample: 1 year': () => loadSample(365),
          'Sample: 10 years': () => loadSample(3652),
          'Corrupt this month': corruptCurrentMonth,
          'Restart app': restartApp,
          Reset: resetPreview,
        }}
      />
      <SettingSelect
        label="Text size"
        name="fontScale"
        options={{ '100%': 1, '120%': 1.2, '150%': 1.5, '200%': 2 }}
      />
    </Panel>
  );
}
