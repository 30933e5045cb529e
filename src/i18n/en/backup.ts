export const backup = {
  section: {
    title: 'Your data',
    report: 'Report',
    reportCaption: 'A PDF for your next check-up',
    neverExported: 'No backup saved yet',
    lastExported: 'Last backup: {{date}}',
    restoreCaption: 'Bring in a backup file',
    localOnly:
      'Your diary lives only on this phone, and your phone’s cloud backup leaves it out. Export it now and then to keep it safe.',
  },
  contents: {
    entries_one: '{{count}} diary entry',
    entries_other: '{{count}} diary entries',
    noEntries: 'No entries yet',
    datesWithNotes_one: '{{dates}} · {{count}} note',
    datesWithNotes_other: '{{dates}} · {{count}} notes',
    profile: 'Profile and settings',
    reminders_one: '{{count}} reminder',
    reminders_other: '{{count}} reminders',
    prediction: 'Prediction',
    unlockedOn: 'Unlocked on {{date}}',
  },
  csvColumns: { date: 'Date', dayNumber: 'Day', level: 'Level', note: 'Note' },
  export: {
    title: 'Export',
    backup: {
      label: 'Backup',
      title: 'Keep your diary safe',
      description:
        'One file that restores your diary on any phone. Store it somewhere other than this phone. Saved reports are not included.',
      subject: 'Ebba backup',
      saved: 'Backup saved',
    },
    csv: {
      label: 'Spreadsheet',
      title: 'Your diary as a table',
      description:
        'A CSV file with the date, day, level and note of each entry. Ebba cannot restore from it.',
      subject: 'Ebba diary',
      saved: 'Spreadsheet saved',
    },
    privacy:
      'The file is made on your phone and Ebba never uploads it. It has no password, so anyone who has it can read it.',
    failed: 'Ebba could not finish the export. Check your free storage and try again.',
  },
  restore: {
    title: 'Restore',
    introduction: {
      title: 'Bring back your diary',
      message: 'Choose a backup file. You will see what it holds before anything changes.',
    },
    help: {
      title: 'Where is my backup?',
      message:
        'Look for a file whose name starts with “ebba-backup”. To make a new one, open Profile on your old phone and choose Export.',
    },
    pick: 'Choose a file',
    pickAnother: 'Choose another file',
    backupDate: 'Backup from {{date}}',
    newEntries_one: 'Restoring adds {{count}} entry to this phone.',
    newEntries_other: 'Restoring adds {{count}} entries to this phone.',
    noNewEntries: 'It has no diary entries that this phone lacks.',
    noChanges: 'Everything in this backup is already on this phone.',
    confirm: 'Restore backup',
    confirmStudyEnd: 'Restore and leave the study',
    restored: 'Backup restored',
  },
  choice: {
    question: 'Which version should Ebba keep?',
    description:
      'Your choice applies to all the differences above. Everything else is kept from both.',
    phone: 'Keep this phone’s version',
    backup: 'Use the backup’s version',
  },
  settings: {
    dailyReminder: 'Daily at {{time}}',
    gems: 'Gems',
    details: 'With details',
    allOff: 'All off',
  },
  conflicts: {
    title: 'Differences',
    description: 'This phone and the backup do not agree on everything.',
    placement: 'Your coil details differ',
    entries_one: '{{count}} day differs',
    entries_other: '{{count}} days differ',
    reminders_one: '{{count}} reminder differs',
    reminders_other: '{{count}} reminders differ',
    nickname: 'Your nickname differs',
    settings: 'Your notification settings differ',
    omitted: 'and {{omittedCount}} more',
    sides: { phone: 'This phone', backup: 'Backup' },
    predictionWarning:
      'The prediction on this phone will no longer be shown, because it was made for your current coil details.',
  },
  errors: {
    title: 'Nothing was restored',
    unreadable:
      'Ebba could not open this file. If it is in a cloud or an email, download it first and try again.',
    tooLarge:
      'This file is larger than {{maxMegabytes}} MB, which is too large for an Ebba backup.',
    empty: 'This file is empty. Download it again, or export a new backup.',
    notText:
      'This is not a readable Ebba backup. It may be a PDF or a picture, or an editor saved it in a format other than UTF-8.',
    notBackup: 'This file is not an Ebba backup. Reports and spreadsheets cannot be restored.',
    malformed: 'This backup is incomplete or damaged. Download it again, or export a new one.',
    newerVersion: 'This backup was made by a newer version of Ebba. Update the app to restore it.',
    invalidValue: 'This backup is damaged: the value “{{path}}” is missing or not valid.',
    invalidEntry: 'This backup is damaged: the entry for {{date}} has no valid “{{path}}”.',
    duplicateEntry: 'This backup is damaged: it has more than one entry for {{date}}.',
    tooManyMonths:
      'With this backup your diary would cover more than {{maxYearCount}} years, which is more than Ebba can restore.',
    tooManyReminders:
      'With this backup you would have more than {{maxReminderCount}} reminders, which is more than Ebba can restore.',
  },
};
