export default {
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
