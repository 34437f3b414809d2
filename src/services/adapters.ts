import type { Clock } from './clock';
import type { FileExchange } from './fileExchange';
import type { FontScaleSource } from './fontScale';
import type { KeyValueStorage } from './keyValueStorage';
import type { ReminderScheduler } from './reminderScheduler';
import type { TimePickerComponent } from './timePicker';
import type { WatchChannel } from './watchChannel';

/** Everything that differs between a phone, the browser preview and a test. */
export interface Adapters {
  clock: Clock;
  storage: KeyValueStorage;
  reminderScheduler: ReminderScheduler;
  watchChannel: WatchChannel;
  fileExchange: FileExchange;
  fontScale: FontScaleSource;
  TimePicker: TimePickerComponent;
  createId: () => string;
}
