import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  add: 'Erinnerung hinzufügen',
  upcoming: 'Anstehend',
  earlier: 'Vergangen',
  suggested: 'Vorschläge für dich',
  next: 'Nächste Erinnerung',
  lastDue: 'Zuletzt am {{date}}',
  openSettings: 'Einstellungen öffnen',
  empty: {
    title: 'Noch keine Erinnerungen',
    message: 'Zwischen Kontrollterminen liegen Monate. Ebba behält sie für dich im Blick.',
    action: 'Kontrolltermin eintragen',
  },
  repeat: {
    none: 'Nie',
    m6: 'Alle 6 Monate',
    m12: 'Alle 12 Monate',
  },
  distance: {
    today: 'Heute',
    future: {
      oneDay: 'Morgen',
      days: 'In {{amount}} Tagen',
      weeks: 'In {{amount}} Wochen',
      months: 'In {{amount}} Monaten',
      years: 'In {{amount}} Jahren',
    },
    past: {
      oneDay: 'Gestern',
      days: 'Vor {{amount}} Tagen',
      weeks: 'Vor {{amount}} Wochen',
      months: 'Vor {{amount}} Monaten',
      years: 'Vor {{amount}} Jahren',
    },
  },
  suggestions: {
    fitting: {
      title: 'Termin zur Einlage',
      advice: 'Trage Datum und Uhrzeit ein, die dir deine Praxis genannt hat.',
    },
    firstCheckUp: {
      title: 'Erster Kontrolltermin',
      advice:
        'Eine Kontrolle wird 4 bis 6 Wochen nach der Einlage empfohlen. Ändere das Datum, wenn du schon einen Termin hast.',
    },
    yearlyCheckUp: {
      title: 'Jährlicher Kontrolltermin',
      advice: 'Eine Kontrolle wird einmal im Jahr empfohlen, bei Beschwerden auch früher.',
    },
    replacement: {
      title: 'Wechsel fällig',
      advice:
        'Nach ihrer Dosis muss deine Spirale bis zum {{date}} gewechselt werden. Lass dir das Datum von der Praxis bestätigen, die sie eingesetzt hat: Es kann früher liegen, etwa bei der Behandlung starker Regelblutungen.',
    },
  },
  fittingCaption: 'Trage deinen Termin ein',
  form: {
    newTitle: 'Neue Erinnerung',
    editTitle: 'Deine Erinnerung',
    title: 'Titel',
    titlePlaceholder: 'Zum Beispiel Kontrolltermin',
    date: 'Datum',
    time: 'Uhrzeit',
    repeat: 'Wiederholen',
    preview: 'Ebba erinnert dich am',
    dateTime: '{{date}} um {{time}}',
    dueToday: 'Das war heute um {{time}} fällig.',
    dueEarlier: 'Das war am {{date}} um {{time}} fällig.',
    saved: 'Erinnerung gespeichert',
  },
  errors: {
    titleMissing: 'Gib der Erinnerung einen Titel.',
    titleTooLong: '$t(common.errors.tooLong)',
    dateOutOfRange: 'Wähle ein Datum zwischen den Jahren 2000 und 2099.',
    datePast: 'Wähle heute oder ein späteres Datum.',
    timePast: 'Wähle eine spätere Uhrzeit.',
  },
  deletion: {
    action: 'Erinnerung löschen',
    title: 'Diese Erinnerung löschen?',
    message: 'Ebba erinnert dich dann nicht mehr an „{{title}}“.',
    done: 'Erinnerung gelöscht',
  },
  calendar: {
    action: 'Zum Kalender hinzufügen',
    caption: 'Erscheint dort als „{{summary}}“',
    unsavedCaption: 'Speichere zuerst deine Änderungen',
    neutralSummary: 'Ebba-Erinnerung',
  },
  permission: {
    undetermined: {
      title: 'Mitteilungen sind noch nicht an',
      message: 'Ebba braucht deine Erlaubnis, um dich zu erinnern.',
    },
    denied: {
      title: 'Mitteilungen sind aus',
      message:
        'Ebba kann sich erst melden, wenn du sie in den Einstellungen deines Handys erlaubst.',
    },
    blockedMessage: '„{{channel}}“ ist für Ebba in den Einstellungen deines Handys ausgeschaltet.',
    allow: 'Mitteilungen erlauben',
  },
  schedulingFailure:
    'Deine Erinnerungen sind gespeichert, aber dein Handy hat nicht alle Mitteilungen dazu angenommen.',
  hibernation: {
    title: 'Damit späte Erinnerungen ankommen',
    message:
      'Android pausiert Apps, die einige Monate geschlossen bleiben, und damit auch ihre Erinnerungen. Schalte in den App-Einstellungen von Ebba „App-Aktivität bei Nichtnutzung stoppen“ aus (der Name hängt vom Handy ab). Oder öffne eine Erinnerung und füge sie deinem Kalender hinzu.',
    dismiss: 'Verstanden',
  },
  dailyOffer: {
    title: 'Hilft dir eine tägliche Erinnerung?',
    predictionMessage:
      'Deine Prognose braucht 80 der ersten 90 Tage; 11 fehlende Tage wären also zu viele. Ebba kann dich um {{time}} erinnern, wenn dein Eintrag noch fehlt.',
    message: 'Ebba kann dich um {{time}} erinnern, wenn dein Eintrag noch fehlt.',
    accept: 'Erinnere mich',
    decline: 'Nicht nötig',
    accepted: 'Auf {{time}} gestellt. Im Profil kannst du das ändern.',
  },
  settings: {
    label: 'Mitteilungen',
    gems: 'Mitteilungen zu Gems',
    gemsCaption: 'Bei neuen Gems, höchstens einmal am Tag',
    daily: 'Tägliche Erinnerung',
    dailyCaption: 'Nur an Tagen, die im Tagebuch noch fehlen',
    unplacedCaption: 'Beginnt, sobald deine Spirale eingesetzt ist',
    dailyTime: 'Uhrzeit der Erinnerung',
    details: 'Details in Mitteilungen anzeigen',
    detailsOffCaption: 'Mitteilungen und Kalendereinträge bleiben neutral',
    detailsOnCaption: 'Titel können auf dem Sperrbildschirm und im Kalender erscheinen',
  },
  channels: {
    reminder: 'Erinnerungen',
    diary: 'Tägliche Erinnerung',
    gem: 'Gems',
  },
  notifications: {
    reminderTitle: 'Du hast eine Erinnerung',
    reminderBody: 'Öffne Ebba, um sie anzusehen.',
    diaryTitle: 'Ein Moment für heute',
    diaryDetailedTitle: 'Heute fehlt noch in deinem Tagebuch',
    diaryBody: 'Ein Tippen in Ebba genügt.',
    gemTitle: 'Etwas Neues zum Lesen',
    gemBody: 'Schau in Ebba bei den Gems vorbei.',
  },
};
