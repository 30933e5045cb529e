import type { prediction as english } from '../en/prediction';

export const prediction: typeof english = {
  title: 'Prognose',
  scope: 'Deine Blutungen von Tag 91 bis 270',
  profiles: {
    P1_mostly_absent: {
      name: 'Kaum oder keine Blutung',
      description:
        'Bei einem Tagebuch wie deinem bringen die Tage 91 bis 270 am ehesten wenige oder keine Tage mit Blutung oder Schmierblutung.',
    },
    P2_decreasing: {
      name: 'Es pendelt sich ein',
      description:
        'Bei einem Tagebuch wie deinem bringen die Tage 91 bis 270 am ehesten weniger Tage mit Blutung oder Schmierblutung oder gleichbleibend wenige.',
    },
    P3_irregular_persistent: {
      name: 'Anhaltende, unregelmäßige Blutung',
      description:
        'Bei einem Tagebuch wie deinem gibt es von Tag 91 bis 270 am ehesten jeden Monat mehrere Tage mit Blutung oder Schmierblutung, oft ohne festen Rhythmus.',
    },
  },
  estimate_one: 'etwa {{count}} Tag, wahrscheinlich {{lowerBound}}–{{upperBound}}',
  estimate_other: 'etwa {{count}} Tage, wahrscheinlich {{lowerBound}}–{{upperBound}}',
  pastEstimate_one: 'erwartet war etwa {{count}} Tag ({{lowerBound}}–{{upperBound}})',
  pastEstimate_other: 'erwartet waren etwa {{count}} Tage ({{lowerBound}}–{{upperBound}})',
  disclaimer:
    'Die Prognose ist eine statistische Schätzung aus veröffentlichten Studienzahlen. Sie ist nicht klinisch validiert, ist keine Diagnose und ersetzt keine ärztliche Beratung.',
  status: {
    waiting_one: 'Prognose ab morgen',
    waiting_other: 'Prognose in {{count}} Tagen',
    missingEntries_one: 'Noch {{count}} Eintrag nötig',
    missingEntries_other: 'Noch {{count}} Einträge nötig',
    unsupported: 'Keine Prognose für diese Spirale',
    eligible: 'Bereit zum Freischalten',
    pending: 'Wird berechnet',
    failed: 'Neuer Versuch nötig',
    unlocked: 'Deine Prognose ist da',
    past: 'Deine frühere Prognose',
  },
  locked: {
    title: 'Deine Prognose ist noch gesperrt',
    message:
      'Nach 90 Tagen Tagebuch kann Ebba deine Blutungen für die sechs Monate danach schätzen.',
    progress: '{{dayNumber}}/90',
    checklistTitle: 'Was dafür nötig ist',
    met: 'Erfüllt',
    unmet: 'Noch offen',
    dayReached: 'Tag 90 erreicht',
    dayPending: 'Tag 90 erreichen',
    dayPendingCaption_one: 'Morgen, am {{date}}',
    dayPendingCaption_other: 'In {{count}} Tagen, am {{date}}',
    entries: '{{entryCount}} von 80 Tagen erfasst',
    enoughEntries: '{{entryCount}} Tage erfasst',
    enoughEntriesCaption: 'Von den Tagen 1–90 sind mindestens 80 nötig.',
    missingEntriesCaption_one: 'In den Tagen 1–90 fehlt noch {{count}} Eintrag.',
    missingEntriesCaption_other: 'In den Tagen 1–90 fehlen noch {{count}} Einträge.',
    supportedDevice: 'Unterstützte Spirale',
    unsupportedDeviceCaption:
      'Die Prognose gilt nur für drei Produkte. Die Dosis steht auf deiner Patientinnenkarte.',
    changeDevice: 'Spiralentyp ändern',
  },
  eligible: {
    title: 'Du kannst deine Prognose freischalten',
    message:
      'Du hast {{entryCount}} deiner ersten 90 Tage erfasst. Sieh dir an, was gesendet wird, bevor du entscheidest.',
    review: 'Prüfen und freischalten',
  },
  consent: {
    title: 'Prognose freischalten',
    introduction:
      'Ebba sendet genau diese Daten verschlüsselt an den Server und speichert sie zu deinem Konto:',
    entries: 'Tage 1–90: Datum und Stärke',
    entriesCaption: '{{entryCount}} Einträge: keine, Schmierblutung oder Blutung',
    notSent:
      'Spitzname, Notizen und Erinnerungen bleiben auf diesem Handy. Du kannst im Profil jederzeit widerrufen; der Server löscht die Daten dann.',
    pastForecast: 'Die Prognose gilt für die Tage 91 bis 270. Bei dir sind sie alle schon vorbei.',
    endsStudy:
      'Du nimmst mit einem anderen Datum der Einlage oder Spiralentyp an der Studie teil. Das Freischalten beendet deine Teilnahme und löscht deine Studientage vom Server.',
    agreement: 'Ich willige ein, dass Ebba diese Gesundheitsdaten für meine Prognose verwendet.',
    offline: 'Versuche es erneut, wenn du online bist.',
    unlock: 'Freischalten',
  },
  pending: {
    title: 'Deine Prognose wird berechnet',
    message:
      'Das dauert meist nur einen Moment. Du kannst die Seite verlassen; das Ergebnis wartet hier.',
    offline: 'Dein Ergebnis erscheint, sobald du wieder online bist.',
  },
  failed: {
    title: 'Ebba konnte deine Prognose nicht berechnen',
    message: 'Dein Tagebuch ist sicher. Bitte versuche es erneut.',
  },
  unlocked: {
    profileLabel: 'Dein wahrscheinliches Profil',
    checkAdviceTitle: 'Bitte lass deine Blutung abklären',
    checkAdvice:
      'Du hast in den Tagen 61–90 an {{dayCount}} Tagen Blutung oder Schmierblutung erfasst. Unabhängig von der Prognose sind zunehmende oder häufige Blutungen ein Grund, ärztlichen Rat einzuholen.',
    forecastTitle: 'Monat für Monat',
    forecastCaption:
      'Tage mit Blutung oder Schmierblutung je 30 Tage. Die Linie zeigt die wahrscheinliche Spanne.',
    current: 'Jetzt',
    methodTitle: 'So wird sie berechnet',
    method:
      'Ebba vergleicht deine ersten 90 Tage mit veröffentlichten Ergebnissen klinischer Studien zur selben Dosis. Wie bei einer Wachstumskurve wird deine Position fortgeschrieben, jeden Monat etwas näher am Durchschnitt. Die Spanne soll für etwa 8 von 10 Personen zutreffen; deine Blutungen können also auch außerhalb liegen.',
    unlockDate: 'Freigeschaltet am {{date}}. Spätere Änderungen im Tagebuch ändern sie nicht.',
    createReport: 'Bericht erstellen',
  },
};
