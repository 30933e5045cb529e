import type { diary as english } from '../en/diary';

export const diary: typeof english = {
  report: 'Bericht',
  views: { calendar: 'Kalender', table: 'Tabelle', graph: 'Grafik' },
  empty: 'Noch keine Einträge – trage den heutigen Tag unter „Start“ ein.',
  openHome: 'Zum Start',
  notPlaced: {
    title: 'Dein Tagebuch beginnt mit der Einlage',
    message: 'Sobald deine Spirale liegt, trägst du jeden Tag mit einem Tippen ein.',
  },
  forecast: 'Prognose',
  calendar: {
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
    chooseMonth: 'Monat auswählen',
    dayStates: {
      none: 'keine Blutung',
      spotting: 'Schmierblutung',
      bleeding: 'Blutung',
      notRecorded: 'nicht erfasst',
    },
  },
  table: {
    inProgress: 'Läuft noch',
    showEarlier: 'Frühere Tage anzeigen',
    counts:
      '{{bleeding}}×\u00A0Blutung, {{spotting}}×\u00A0Schmierblutung, {{notRecorded}}×\u00A0nicht\u00A0erfasst',
  },
  graph: {
    title: 'Tage mit Blutung oder Schmierblutung',
    axis: 'Jeder Balken steht für 30 Tage ab der Einlage',
    scrollHint: 'Wische seitwärts zu früheren Tagen.',
    tableHint: 'Die Tabelle nennt alle Zahlen.',
  },
  entry: {
    level: 'Stärke der Blutung',
    levelRequired: 'Wähle „Keine“, „Schmierblutung“ oder „Blutung“.',
    note: 'Notiz (optional)',
    noteHint: 'Notizen bleiben auf diesem Handy.',
    saved: 'Eintrag gespeichert',
    delete: 'Eintrag löschen',
    deleteTitle: 'Diesen Eintrag löschen?',
    deleteMessage: 'Der {{date}} gilt dann als nicht erfasst, und die Notiz wird entfernt.',
    deleted: 'Eintrag gelöscht',
    beforePlacement:
      'Dieser Eintrag liegt vor deiner Einlage. Er bleibt erhalten, wird aber nicht gezählt.',
    afterToday:
      'Dieser Eintrag stammt aus einer anderen Zeitzone. Ab diesem Datum kannst du ihn wieder ändern.',
  },
  backfill: {
    title: 'Tage nachtragen',
    introduction: 'Lass einen Tag leer, wenn du dich nicht erinnerst.',
    sameForAll: 'Gleich für alle {{count}} Tage',
    completeTitle: 'Es fehlt kein Tag',
    completeMessage: 'Dein Tagebuch ist auf dem neuesten Stand.',
  },
};
