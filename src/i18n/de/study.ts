import type { study as english } from '../en/study';

export const study: typeof english = {
  sectionLabel: 'Studie',
  switchLabel: 'An der Studie teilnehmen',
  reviewUploads: 'Ansehen, was nicht gesendet wurde',
  states: {
    joined: 'Du nimmst teil. Deine Tage sind aktuell. Endet am {{endDate}}.',
    waiting: 'Du nimmst teil. Änderungen warten auf den Versand.',
    failed: 'Etwas konnte nicht gesendet werden.',
    completed: 'Abgeschlossen. Danke für deine Teilnahme.',
    otherPlacement:
      'Pausiert. Du bist mit einem anderen Datum der Einlage oder Spiralentyp beigetreten.',
    withdrawing: 'Es werden keine Tage mehr übertragen. Dein Widerruf wartet auf den Versand.',
    withdrawn: 'Du hast die Studie verlassen.',
    available: 'Teile die Tage 90–270 und hilf, die Prognose zu prüfen.',
    unknown: 'Ebba braucht den Server, um zu sehen, ob die Studie offen ist.',
    closed: 'Die Studie ist in deinem Land nicht offen.',
    unsupportedDevice: 'Die Studie umfasst nur drei Hormonspiralen.',
    tooEarly: 'Du kannst ab Tag 90 teilnehmen.',
    tooLate: 'Der Beitritt war bis Tag 270 möglich.',
    tooFewEntries: 'Dafür brauchst du mindestens 80 Einträge in den Tagen 1–90.',
  },
  consent: {
    title: 'An der Studie teilnehmen?',
    introduction:
      'Die Studie prüft, wie gut Ebbas Prognose im Alltag zutrifft. Sie ist freiwillig, und Ebba funktioniert auch ohne sie. Wenn du teilnimmst, sendet Ebba Folgendes verschlüsselt und speichert es zu deinem Konto:',
    entries: 'Tage 90–270: Datum und Stärke',
    entriesCaption: 'Sobald du sie einträgst, änderst oder löschst, bis zum {{endDate}}',
    recipients:
      'Das Studienteam erhält unter einem Pseudonym die Stärke je Tagesnummer, deinen Spiralentyp, dein Land und deine Prognose, falls du sie freigeschaltet hast.',
    notSent:
      'Spitzname, Notizen und Erinnerungen bleiben auf diesem Handy. Du kannst die Studie jederzeit im Profil verlassen. Der Server löscht dann deine Studiendaten.',
    agreement: 'Ich willige ein, dass diese Gesundheitsdaten für die Studie verwendet werden.',
    agreementRequired: 'Setze das Häkchen, wenn du teilnehmen möchtest.',
    join: 'Teilnehmen',
    decline: 'Ablehnen',
    joined: 'Du nimmst an der Studie teil',
  },
};
