import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  placementDate: 'Datum deiner Einlage',
  deviceType: 'Dein Spiralentyp',
  shared: {
    title: 'Was du geteilt hast',
    caption: 'Deine Einwilligungen und Daten auf dem Server',
    waitingCaption_one: '{{count}} Übertragung wartet',
    waitingCaption_other: '{{count}} Übertragungen warten',
    failedCaption_one: '{{count}} Übertragung ist fehlgeschlagen',
    failedCaption_other: '{{count}} Übertragungen sind fehlgeschlagen',
    introduction:
      'Tage aus dem Tagebuch verlassen dieses Handy nur mit deiner Einwilligung. Spitzname, Notizen, Erinnerungen und Berichte sendet Ebba nie an den Server.',
    offline: 'Du bist offline. Das ist der Stand der letzten Abfrage beim Server.',
    offlineEmpty: 'Geh online, um zu sehen, was der Server über dich speichert.',
    consentsLabel: 'Deine Einwilligungen',
    download: 'Meine Serverdaten herunterladen',
    downloadHint: 'Eine JSON-Datei mit allem, was der Server über dich speichert.',
    downloaded: 'Deine Daten sind gespeichert',
  },
  consents: {
    names: { prediction: 'Prognose', study: 'Studie', feedback: 'Feedback' },
    states: {
      notGiven: 'Keine Einwilligung. Nichts wird geteilt.',
      waiting: 'Deine Einwilligung hat den Server noch nicht erreicht.',
      granted: 'Du hast am {{date}} eingewilligt.',
      withdrawing: 'Dein Widerruf hat den Server noch nicht erreicht.',
      withdrawn: 'Widerrufen am {{date}}. Die Daten sind gelöscht.',
    },
    coverage: {
      prediction: 'Datum der Einlage, Spiralentyp sowie Datum und Stärke der Tage 1–90.',
      study: 'Datum der Einlage, Spiralentyp sowie Datum und Stärke der Tage 90–270.',
      feedback: 'Die Bewertungen und Texte, die du gesendet hast.',
    },
  },
  records: {
    label: 'Das speichert der Server',
    accountCaption:
      'Seit {{date}}, mit Land, Zugangscode, akzeptierten Bedingungen und Anmeldezeiten',
    entries_one: '{{count}} Tag aus dem Tagebuch',
    entries_other: '{{count}} Tage aus dem Tagebuch',
    entriesCaption: 'Nur Datum und Stärke',
    prediction: 'Deine Prognose',
    feedback_one: '{{count}} Rückmeldung',
    feedback_other: '{{count}} Rückmeldungen',
  },
  withdrawal: {
    prediction: {
      action: 'Einwilligung zur Prognose widerrufen',
      title: 'Einwilligung widerrufen?',
      message:
        'Der Server löscht deine Prognose und die dafür gesendeten Daten, soweit sie nicht zur Studie gehören. Dein Tagebuch und eine freigeschaltete Prognose bleiben auf diesem Handy.',
    },
    study: {
      action: 'Einwilligung zur Studie widerrufen',
      title: 'Studie verlassen?',
      message:
        'Ab sofort wird nichts mehr übertragen. Der Server löscht die für die Studie gesendeten Daten, soweit sie nicht zu deiner Prognose gehören. Dein Tagebuch bleibt auf diesem Handy.',
    },
    feedback: {
      action: 'Einwilligung zum Feedback widerrufen',
      title: 'Einwilligung widerrufen?',
      message: 'Der Server löscht dein gesamtes Feedback. Wartendes Feedback wird nicht gesendet.',
    },
    confirm: 'Widerrufen',
  },
  uploads: {
    label: 'Noch nicht gesendet',
    feedback: 'Dein Feedback',
    studyJoin: 'Beitritt zur Studie',
    studySync_one: '{{count}} Studientag',
    studySync_other: '{{count}} Studientage',
    withdrawal: 'Widerruf: {{consentName}}',
    waiting: 'Wartet seit {{date}}. Ebba versucht es weiter.',
    signOutWarning_one:
      '{{count}} Übertragung steht noch aus. Sie wartet, bis du dich wieder anmeldest.',
    signOutWarning_other:
      '{{count}} Übertragungen stehen noch aus. Sie warten, bis du dich wieder anmeldest.',
    paused: 'Wartet, bis du dich wieder anmeldest.',
    failed: {
      feedback: 'Nicht gesendet. Der Server hat es nicht angenommen.',
      studyJoin: 'Nicht gesendet. Die Studie ist vielleicht geschlossen.',
      studySync: 'Nicht gesendet. Der Server nimmt Studientage bis 14 Tage nach Tag 270 an.',
      withdrawal: 'Nicht gesendet. Der Server behält die Daten, bis er den Widerruf annimmt.',
    },
    discard: 'Verwerfen',
    confirmDiscard: 'Ja, verwerfen',
    discardTitle: 'Verwerfen, ohne zu senden?',
    discardMessages: {
      feedback: 'Deine Bewertung und dein Text werden von diesem Handy entfernt.',
      studyJoin: 'Du nimmst dann nicht an der Studie teil. Dein Tagebuch bleibt, wie es ist.',
      studySync:
        'Die Studie behält, was sie zu diesen Tagen schon hat, auch einen von dir gelöschten Tag. Dein Tagebuch bleibt, wie es ist.',
    },
  },
  feedback: {
    title: 'Feedback',
    ratingLabel: 'Wie gefällt dir Ebba?',
    rating_one: '{{count}} Stern',
    rating_other: '{{count}} Sterne',
    ratingRequired: 'Wähle einen bis fünf Sterne.',
    textLabel: 'Was möchtest du uns sagen? (optional)',
    notMedical:
      'Wir können nicht antworten und nicht medizinisch beraten. Besprich Beschwerden und Nebenwirkungen bitte mit deiner Ärztin oder deinem Arzt.',
    consent:
      'Ich willige ein, dass Ebba meine Bewertung und meinen Text an den Server sendet und zu meinem Konto speichert, um die App zu verbessern. Ich kann das im Profil widerrufen.',
    consentRequired: 'Setze das Häkchen, um dein Feedback zu senden.',
    send: 'Feedback senden',
    outcomes: {
      sent: { title: 'Danke', message: 'Dein Feedback wurde gesendet.' },
      waiting: {
        title: 'Danke',
        message: 'Dein Feedback ist gespeichert. Ebba sendet es, sobald der Server erreichbar ist.',
      },
      failed: {
        title: 'Dein Feedback wurde nicht gesendet',
        message: 'Der Server hat es nicht angenommen. Es ist noch auf diesem Handy gespeichert.',
      },
    },
    review: 'Erneut senden oder verwerfen',
  },
  deletion: {
    action: 'Meine Daten löschen',
    title: 'Alle deine Daten löschen?',
    message: 'Du wirst auch abgemeldet.',
    acknowledgement: 'Mir ist klar, dass das Löschen endgültig ist.',
    phoneTitle: 'Von diesem Handy: sofort',
    phoneCaption: 'Tagebuch, Notizen, Prognose, Erinnerungen, Berichte und Einstellungen',
    serverTitle: 'Vom Server: innerhalb von 30 Tagen',
    serverCaption: 'Dein Konto und alles, was du geteilt hast',
    keptFiles:
      'Dateien, die du außerhalb von Ebba gespeichert oder versendet hast, bleiben erhalten.',
    offline:
      'Du bist offline. Ebba sendet die Anfrage an den Server, sobald die App offen und online ist.',
    signInRequired:
      'Melde dich zuerst an, um auch dein Konto zu löschen. Sonst wird nur auf diesem Handy gelöscht.',
    exportFirst: 'Zuerst Tagebuch exportieren',
    confirm: 'Alles löschen',
    confirmPhoneOnly: 'Nur auf diesem Handy löschen',
    wipeFailed: {
      title: 'Das Löschen ist nicht abgeschlossen',
      message:
        'Ebba konnte das Löschen auf diesem Handy nicht beenden und versucht es beim nächsten Start erneut.',
    },
    waiting: {
      title: 'Deine Löschanfrage wartet',
      message:
        'Deine Daten sind von diesem Handy gelöscht, aber der Server hat noch nicht bestätigt. Lass Ebba installiert und öffne die App, wenn du online bist.',
    },
    confirmed: {
      title: 'Dein Konto ist geschlossen',
      message:
        'Deine Daten sind von diesem Handy gelöscht. Vom Server werden sie innerhalb von 30 Tagen entfernt.',
    },
    refused: {
      title: 'Dein Konto wurde nicht gelöscht',
      message:
        'Deine Daten sind von diesem Handy gelöscht, aber der Server hat die Anfrage nicht angenommen. Melde dich an und wähle noch einmal „Meine Daten löschen“.',
    },
  },
};
