type BackupErrorReason =
  | 'tooLarge'
  | 'empty'
  | 'notText'
  | 'notBackup'
  | 'malformed'
  | 'newerVersion'
  | 'invalidValue'
  | 'invalidEntry'
  | 'duplicateEntry'
  | 'tooManyMonths'
  | 'tooManyReminders';

/** A file that cannot be restored. The message holds no content of the file. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupErrorReason,
    /** The property path of the invalid value, and the date of its diary entry. */
    readonly location: { path?: string; date?: string } = {},
  ) {
    super(`The backup was refused: ${reason}`);
  }
}
