export default {
  title: 'Backup and restore',
  subtitle: 'Keep your records safe',
  fileName: 'Backup',
  restored: 'Records restored',
  create: {
    title: 'Back up',
    description:
      'Save all your records in one file, and keep it away from this phone: in your cloud drive or your email.',
    action: 'Back up now',
    writing: 'Making the backup…',
    saved: {
      title: 'Did you save the backup?',
      message: 'It counts once the file is somewhere off this phone.',
      confirm: 'Yes, it is saved',
      dismiss: 'Not yet',
    },
    lastBackup: 'Last backup: {{date}}',
    noBackup: 'No backup yet',
    status: {
      empty: 'There are no records to back up',
      current: 'Nothing has changed since',
      changed: 'Your records have changed since',
      never: 'Your records are only on this phone',
    },
  },
  restore: {
    title: 'Restore',
    description:
      'Move to a new phone, or go back to an earlier backup. You see what the file holds before anything changes.',
    choose: 'Choose a backup file',
    checking: 'Checking the file…',
    restoring: 'Restoring…',
  },
  preRestore: {
    action: 'Put the safety copy back',
    description: 'Your records as they were before the last restore',
  },
  preview: {
    title: 'Check the backup',
    createdAt: 'Made {{date}} at {{time}}',
    onPhone: 'This phone',
    inBackup: 'Backup',
    currency: 'Currency',
    warning:
      'This replaces everything on this phone. A safety copy is kept, so you can put your current records back.',
    replace: 'Replace my records',
    restore: 'Restore these records',
  },
  startup: {
    action: 'Restore a backup',
    warning:
      'Tallyshelf will use this backup from now on. The records that could not be opened are set aside on this phone, not deleted.',
  },
  spreadsheets: {
    title: 'Spreadsheets',
  },
  errors: {
    notABackup:
      'This file is not a Tallyshelf backup. Choose the ZIP file that “Back up now” made. Nothing was changed.',
    unreadableArchive: 'This file is incomplete or damaged. Download or copy it again. Nothing was changed.',
    missingFile: 'This backup is incomplete: {{file}} is missing. Nothing was changed.',
    damagedFile:
      'This backup is damaged: {{file}} has changed since the backup was made. Nothing was changed.',
    newerVersion:
      'This backup was made by a newer version of Tallyshelf. Update the app to restore it. Nothing was changed.',
    tooLarge: 'This file is larger than {{megabytes}} MB, the limit for a backup. Nothing was changed.',
    invalidRow: 'This backup is damaged: row {{row}} of {{file}} is not valid. Nothing was changed.',
    invalidRecords: 'This backup is damaged: {{file}} holds records that are not valid. Nothing was changed.',
    invalidStock: 'This backup is damaged: the stock of {{product}} does not add up. Nothing was changed.',
    emptyBackup: 'This backup is empty, so restoring it would only erase your records. Nothing was changed.',
  },
};
