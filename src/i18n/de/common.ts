import type { common as english } from '../en/common';

export const common: typeof english = {
  appName: 'Ebba',
  actions: {
    back: 'Zurück',
    cancel: 'Abbrechen',
    close: 'Schließen',
    continue: 'Weiter',
    delete: 'Löschen',
    done: 'Fertig',
    notNow: 'Jetzt nicht',
    retry: 'Erneut versuchen',
    save: 'Speichern',
    share: 'Teilen',
    signIn: 'Anmelden',
    undo: 'Rückgängig',
  },
  tabs: {
    Home: 'Start',
    Diary: 'Tagebuch',
    Learn: 'Wissen',
    Reminders: 'Termine',
    Profile: 'Profil',
  },
  dayStates: {
    none: 'Keine',
    // The soft hyphen lets the word wrap in tiles and table headers.
    spotting: 'Schmier\u00ADblutung',
    bleeding: 'Blutung',
    notRecorded: 'Nicht erfasst',
  },
  levelDefinitions:
    'Bei einer Blutung brauchst du Binde oder Tampon, bei einer Schmierblutung nicht.',
  deviceTypes: {
    supported_a: '52 mg, bis zu 8 Jahre',
    supported_b: '19,5 mg, bis zu 5 Jahre',
    supported_c: '13,5 mg, bis zu 3 Jahre',
    other: 'Anderes Produkt oder nicht sicher',
  },
  dayNumber: 'Tag {{dayNumber}}',
  dayRange: 'Tage {{firstDayNumber}}–{{lastDayNumber}}',
  dayCount_one: '{{count}} Tag',
  dayCount_other: '{{count}} Tage',
  disclaimer: 'Ebba informiert dich. Die App ersetzt keine ärztliche Beratung.',
  loading: 'Wird geladen',
  needsConnection: 'Verbindung nötig',
  discard: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    confirm: 'Verwerfen',
    cancel: 'Weiter bearbeiten',
  },
  errors: {
    invalidFields: 'Prüfe die markierten Felder.',
    tooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
    storageWrite:
      'Ebba konnte das nicht auf deinem Handy speichern. Prüfe den freien Speicher und versuche es erneut.',
    unreachable: 'Ebba erreicht den Server nicht. Prüfe deine Verbindung und versuche es erneut.',
    server: 'Der Server hat gerade ein Problem. Bitte versuche es gleich noch einmal.',
    rateLimited: 'Zu viele Versuche. Bitte warte etwas und versuche es dann erneut.',
    signInRequired: 'Bitte melde dich dafür erneut an.',
    unexpected: 'Das hat nicht geklappt. Bitte versuche es erneut.',
  },
  unreadableStorage: {
    title: 'Ebba konnte dein Tagebuch nicht öffnen',
    message:
      'Nichts wurde geändert oder gelöscht. Versuche es erneut oder starte dein Handy neu. Deinstalliere Ebba nicht.',
    outdatedMessage:
      'Es wurde mit einer neueren Version von Ebba gespeichert. Aktualisiere die App, um es zu öffnen.',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Dein Tagebuch ist sicher auf diesem Handy.',
  },
};
