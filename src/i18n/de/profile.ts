import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  notPlaced: 'Noch nicht eingesetzt',
  placedOn: 'Einlage am {{date}}',
  fields: {
    nickname: 'Spitzname',
    placementDate: 'Datum der Einlage',
    datePlaceholder: 'Datum auswählen',
    deviceType: 'Spiralentyp',
    deviceTypeHint: 'Die Dosis steht auf deiner Patientinnenkarte.',
  },
  errors: {
    nicknameRequired: 'Gib einen Spitznamen ein.',
    nicknameTooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
    dateRequired: 'Wähle ein Datum oder „Noch nicht eingesetzt“.',
    dateInFuture: 'Wähle heute oder ein früheres Datum.',
    dateTooOld: 'Wähle ein Datum in den letzten 5 Jahren.',
    deviceTypeRequired: 'Wähle eine dieser Antworten.',
  },
  notices: {
    dayNumber: 'Heute ist Tag {{dayNumber}}',
    baselineEnds: 'Tag 90 ist am {{date}}.',
    baselineEnded: 'Tag 90 war am {{date}}.',
    notPlaced:
      'Du kannst dich schon einlesen und Erinnerungen anlegen. Dein Tagebuch beginnt, sobald die Spirale liegt.',
    otherDevice:
      'Mit dieser Auswahl gibt es keine Prognose. Tagebuch, Erinnerungen und Bericht kannst du trotzdem nutzen.',
    entriesBeforeDate_one:
      '{{count}} Eintrag liegt vor diesem Datum. Er bleibt im Kalender und in Exporten, zählt aber nicht mehr für Tabelle, Grafik und Prognose.',
    entriesBeforeDate_other:
      '{{count}} Einträge liegen vor diesem Datum. Sie bleiben im Kalender und in Exporten, zählen aber nicht mehr für Tabelle, Grafik und Prognose.',
    entriesWithoutDate_one:
      'Dein Eintrag bleibt erhalten. Er zählt wieder, sobald du das Datum der Einlage angibst.',
    entriesWithoutDate_other:
      'Deine {{count}} Einträge bleiben erhalten. Sie zählen wieder, sobald du das Datum der Einlage angibst.',
  },
  onboarding: {
    progress: 'Schritt {{stepNumber}} von {{stepCount}}',
    nickname: {
      question: 'Wie soll Ebba dich nennen?',
      explanation: 'Jeder Name passt. Er bleibt auf diesem Handy.',
    },
    placementDate: {
      question: 'Wann wurde deine Spirale eingesetzt?',
      explanation: 'Ab diesem Datum zählt dein Tagebuch die Tage.',
    },
    deviceType: {
      question: 'Welche Spirale ist deine?',
      explanation:
        'Die Dosis steht auf Patientinnenkarte oder Rezept. Du kannst das später ändern.',
    },
    restore: 'Sicherung wieder\u00ADherstellen',
    restoreCaption: 'Ebba schon auf einem anderen Handy genutzt?',
  },
  edit: {
    title: 'Profil bearbeiten',
    saved: 'Profil gespeichert',
  },
  placement: {
    title: 'Spirale ist eingesetzt',
    introduction: 'Prüfe Datum und Spiralentyp, dann kann dein Tagebuch beginnen.',
    saved: 'Dein Tagebuch hat begonnen',
  },
  change: {
    title: 'Angaben zur Spirale ändern?',
    message: 'Alle Einträge auf diesem Handy bleiben erhalten.',
    study:
      'Damit endet deine Teilnahme an der Studie, denn sie gilt für das bisherige Datum der Einlage und den bisherigen Spiralentyp. Einträge, die du nur für die Studie geteilt hast, werden vom Server gelöscht.',
    prediction:
      'Deine Prognose wird nicht mehr angezeigt, denn sie gilt für die bisherigen Angaben. Wenn Tagebuch und Spirale die Bedingungen erfüllen, kannst du eine neue freischalten.',
    confirm: 'Änderungen speichern',
    confirmStudyEnd: 'Speichern und Studie verlassen',
  },
  about: {
    title: 'Über Ebba',
    feedback: 'Feedback',
    feedbackCaption: 'Sag uns, was gut ist und was nicht',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Von Ebba abmelden?',
    message:
      'Dein Tagebuch bleibt auf diesem Handy. Um es wieder zu öffnen, brauchst du dein Passwort und eine Verbindung. Erinnerungen pausieren so lange.',
    confirm: 'Ja, abmelden',
  },
};
