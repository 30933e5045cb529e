import type { backup as english } from '../en/backup';

export const backup: typeof english = {
  section: {
    title: 'Deine Daten',
    report: 'Bericht',
    reportCaption: 'Ein PDF für deinen Kontrolltermin',
    neverExported: 'Noch keine Sicherung gespeichert',
    lastExported: 'Letzte Sicherung: {{date}}',
    restoreCaption: 'Eine Sicherung einlesen',
    localOnly:
      'Dein Tagebuch liegt nur auf diesem Handy und ist nicht in der Cloud-Sicherung enthalten. Exportiere es ab und zu, damit nichts verloren geht.',
  },
  contents: {
    entries_one: '{{count}} Eintrag im Tagebuch',
    entries_other: '{{count}} Einträge im Tagebuch',
    noEntries: 'Noch keine Einträge',
    datesWithNotes_one: '{{dates}} · {{count}} Notiz',
    datesWithNotes_other: '{{dates}} · {{count}} Notizen',
    profile: 'Profil und Einstellungen',
    reminders_one: '{{count}} Erinnerung',
    reminders_other: '{{count}} Erinnerungen',
    prediction: 'Prognose',
    unlockedOn: 'Freigeschaltet am {{date}}',
  },
  csvColumns: { date: 'Datum', dayNumber: 'Tag', level: 'Stärke', note: 'Notiz' },
  export: {
    title: 'Exportieren',
    backup: {
      label: 'Sicherung',
      title: 'Sichere dein Tagebuch',
      description:
        'Mit dieser Datei holst du dein Tagebuch auf jedes Handy. Bewahre sie außerhalb dieses Handys auf. Gespeicherte Berichte sind nicht enthalten.',
      subject: 'Ebba-Sicherung',
      saved: 'Sicherung gespeichert',
    },
    csv: {
      label: 'Tabelle',
      title: 'Dein Tagebuch als Tabelle',
      description:
        'Eine CSV-Datei mit Datum, Tag, Stärke und Notiz jedes Eintrags. Ebba kann daraus nichts wiederherstellen.',
      subject: 'Ebba-Tagebuch',
      saved: 'Tabelle gespeichert',
    },
    privacy:
      'Die Datei entsteht auf deinem Handy, und Ebba lädt sie nie hoch. Sie hat kein Passwort: Wer sie hat, kann sie lesen.',
    failed:
      'Ebba konnte den Export nicht abschließen. Prüfe den freien Speicher und versuche es erneut.',
  },
  restore: {
    title: 'Wieder\u00ADherstellen',
    introduction: {
      title: 'Hol dein Tagebuch zurück',
      message: 'Wähle eine Sicherung aus. Du siehst, was sie enthält, bevor sich etwas ändert.',
    },
    help: {
      title: 'Wo ist meine Sicherung?',
      message:
        'Der Name der Datei beginnt mit „ebba-backup“. Eine neue erstellst du auf deinem alten Handy im Profil unter „Exportieren“.',
    },
    pick: 'Datei auswählen',
    pickAnother: 'Andere Datei auswählen',
    backupDate: 'Sicherung vom {{date}}',
    newEntries_one: 'Auf diesem Handy kommt {{count}} Eintrag hinzu.',
    newEntries_other: 'Auf diesem Handy kommen {{count}} Einträge hinzu.',
    noNewEntries: 'Sie enthält keine Einträge, die auf diesem Handy fehlen.',
    noChanges: 'Alles aus dieser Sicherung ist schon auf diesem Handy.',
    confirm: 'Wiederherstellen',
    confirmStudyEnd: 'Wiederherstellen und Studie verlassen',
    restored: 'Sicherung wiederhergestellt',
  },
  choice: {
    question: 'Welche Version soll Ebba behalten?',
    description:
      'Deine Wahl gilt für alle Unterschiede oben. Alles andere bleibt aus beiden erhalten.',
    phone: 'Version auf diesem Handy',
    backup: 'Version aus der Sicherung',
  },
  settings: {
    dailyReminder: 'Täglich um {{time}}',
    gems: 'Gems',
    details: 'Mit Details',
    allOff: 'Alles aus',
  },
  conflicts: {
    title: 'Unterschiede',
    description: 'Dieses Handy und die Sicherung stimmen nicht überall überein.',
    placement: 'Die Angaben zur Spirale weichen ab',
    entries_one: '{{count}} Tag weicht ab',
    entries_other: '{{count}} Tage weichen ab',
    reminders_one: '{{count}} Erinnerung weicht ab',
    reminders_other: '{{count}} Erinnerungen weichen ab',
    nickname: 'Dein Spitzname weicht ab',
    settings: 'Deine Einstellungen für Mitteilungen weichen ab',
    omitted: 'und {{omittedCount}} mehr',
    sides: { phone: 'Dieses Handy', backup: 'Sicherung' },
    predictionWarning:
      'Die Prognose auf diesem Handy wird nicht mehr angezeigt, denn sie gilt für die bisherigen Angaben zur Spirale.',
  },
  errors: {
    title: 'Es wurde nichts geändert',
    unreadable:
      'Ebba konnte diese Datei nicht öffnen. Liegt sie in einer Cloud oder E-Mail, lade sie zuerst herunter und versuche es erneut.',
    tooLarge:
      'Diese Datei ist größer als {{maxMegabytes}} MB und damit zu groß für eine Ebba-Sicherung.',
    empty: 'Diese Datei ist leer. Lade sie erneut herunter oder exportiere eine neue Sicherung.',
    notText:
      'Das ist keine lesbare Ebba-Sicherung. Vielleicht ist es ein PDF oder ein Bild, oder ein Editor hat die Datei nicht als UTF-8 gespeichert.',
    notBackup:
      'Diese Datei ist keine Ebba-Sicherung. Berichte und Tabellen lassen sich nicht wiederherstellen.',
    malformed:
      'Diese Sicherung ist unvollständig oder beschädigt. Lade sie erneut herunter oder exportiere eine neue.',
    newerVersion:
      'Diese Sicherung stammt aus einer neueren Version von Ebba. Aktualisiere zuerst die App.',
    invalidValue: 'Diese Sicherung ist beschädigt: Der Wert „{{path}}“ fehlt oder ist ungültig.',
    invalidEntry:
      'Diese Sicherung ist beschädigt: Im Eintrag für {{date}} ist der Wert „{{path}}“ ungültig.',
    duplicateEntry: 'Diese Sicherung ist beschädigt: Sie enthält mehrere Einträge für {{date}}.',
    tooManyMonths:
      'Mit dieser Sicherung würde dein Tagebuch mehr als {{maxYearCount}} Jahre umfassen. So viel kann Ebba nicht wiederherstellen.',
    tooManyReminders:
      'Mit dieser Sicherung hättest du mehr als {{maxReminderCount}} Erinnerungen. So viele kann Ebba nicht wiederherstellen.',
  },
};
