import { SLOT_NAMES } from '../../constants/slots';
import { BackupError, MAX_BACKUP_MEGABYTES } from '../../data/backupFile';
import { formatCount, type Formats } from '../../domain/formats';

export function describeBackupError(error: unknown, { formatDate }: Formats): string {
  if (!(error instanceof BackupError)) {
    return 'That file couldn’t be opened. Save it to this phone, then try again.';
  }
  const { problem } = error;
  switch (problem.type) {
    case 'tooLarge':
      return `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large to be a Tidemark backup.`;
    case 'empty':
      return 'That file is empty. Try downloading or copying it again.';
    case 'notUtf8':
      return 'That file isn’t a Tidemark backup, or an editor saved it in a format other than UTF-8.';
    case 'notBackup':
      return 'That file isn’t a Tidemark backup. Look for one named “tidemark-backup”.';
    case 'incomplete':
      return 'That backup is incomplete or damaged. Try downloading or copying it again.';
    case 'newerVersion':
      return 'That backup was made by a newer version of Tidemark. Update the app, then try again.';
    case 'invalidSettings':
      return 'The settings in that backup are damaged. Try another copy.';
    case 'invalidEntry':
      return `Entry ${formatCount(problem.entryNumber)} in that backup is damaged. Try another copy.`;
    case 'duplicateEntry': {
      const { slot, localDate } = problem.entry;
      return `That backup has two ${SLOT_NAMES[slot]} entries for ${formatDate(localDate, 'dateYear')}. Try another copy.`;
    }
  }
}
