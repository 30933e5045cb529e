import type { legal as english } from '../en/legal';

export const legal: typeof english = {
  version: 'Version {{version}}',
  terms: {
    title: 'Nutzungs\u00ADbedingungen',
    sections: [
      {
        heading: 'Für wen Ebba ist',
        body: 'Ebba ist für Menschen, denen eine Hormonspirale verschrieben wurde. Die App bietet ein Blutungstagebuch, Informationen, Erinnerungen, einen Bericht und für bestimmte Spiralen eine Prognose. Sie ist kostenlos und für deinen persönlichen Gebrauch bestimmt.',
      },
      {
        heading: 'Dein Code und dein Konto',
        body: 'Du brauchst einen Zugangscode von deiner Praxis. Gib ihn nicht weiter. Behalte dein Passwort für dich und verwende eine E-Mail-Adresse, auf die du Zugriff hast, damit du es zurücksetzen kannst.',
      },
      {
        heading: 'Dein Tagebuch gehört dir',
        body: 'Dein Tagebuch ist auf diesem Handy gespeichert. Dein Konto ist keine Sicherung, und auch die Cloud-Sicherung deines Handys enthält das Tagebuch nicht. Wenn du das Handy verlierst oder Ebba deinstallierst, bekommst du es nur mit einer Sicherung zurück, die du im Profil exportiert hast.',
      },
      {
        heading: 'Teilen ist deine Entscheidung',
        body: 'Prognose, Studie und Feedback sind freiwillig, und Ebba fragt dich, bevor dafür etwas gesendet wird. Alles andere funktioniert auch ohne sie. Du entscheidest, wer einen Bericht oder Export bekommt.',
      },
      {
        heading: 'Was Ebba nicht versprechen kann',
        body: 'Ebba gibt keinen ärztlichen Rat, und eine Prognose kann falsch sein. Funktionen, die den Server brauchen, können zeitweise ausfallen. Die Einstellungen deines Handys können Erinnerungen verzögern oder blockieren. Notiere wichtige Termine deshalb auch woanders.',
      },
      {
        heading: 'Aufhören',
        body: 'Du kannst jederzeit aufhören, Ebba zu nutzen. „Meine Daten löschen“ im Profil schließt dein Konto. Diese Bedingungen schränken deine gesetzlichen Rechte nicht ein.',
      },
    ],
  },
  privacyNotice: {
    title: 'Datenschutz',
    sections: [
      {
        heading: 'Was auf deinem Handy bleibt',
        body: 'Dein Tagebuch bleibt auf diesem Handy, solange du nicht einwilligst, einen Teil davon zu senden. Spitzname, Notizen, Erinnerungen, Berichte und Gem-Einstellungen gehen nie an den Server von Ebba, ebenso wenig eine abgelehnte Einladung zur Studie. Ebba enthält weder Werbung noch Nutzungsanalyse.',
      },
      {
        heading: 'Wenn du ein Konto erstellst',
        body: 'Der Server erhält E-Mail-Adresse, Passwort, Land, Zugangscode und die Version der Bedingungen, die du akzeptiert hast. Er führt damit dein Konto, speichert das Passwort nur in einer nicht lesbaren Form und hält fest, wann deine Anmeldungen beginnen und verlängert werden.',
      },
      {
        heading: 'Wenn du die Prognose freischaltest',
        body: 'Mit deiner Einwilligung erhält der Server das Datum der Einlage, deinen Spiralentyp sowie Datum und Stärke jedes Eintrags von Tag 1 bis Tag 90. Er berechnet deine Prognose und speichert sie.',
      },
      {
        heading: 'Wenn du an der Studie teilnimmst',
        body: 'Mit deiner Einwilligung erhält der Server das Datum der Einlage, deinen Spiralentyp sowie Datum und Stärke jedes Eintrags von Tag 90 bis Tag 270. Damit wird geprüft, wie gut die Prognosen zutreffen.',
      },
      {
        heading: 'Wenn du Feedback sendest',
        body: 'Mit deiner Einwilligung erhält der Server deine Bewertung und deinen Text und speichert beides zu deinem Konto.',
      },
      {
        heading: 'Verbindungen und Mitteilungen',
        body: 'Auf dem Weg zum Server ist alles verschlüsselt. Wie bei jeder Website sehen der Server und die Seite, von der du ein Video abspielst, deine Internetadresse. Mitteilungen verraten nichts über deine Gesundheit, solange du die Details nicht einschaltest.',
      },
      {
        heading: 'Wenn du es dir anders überlegst',
        body: 'Im Profil kannst du sehen, was der Server gespeichert hat, deine Daten exportieren und eine Einwilligung widerrufen. Der Server hält jede Einwilligung und jeden Widerruf fest. Nach einem Widerruf löscht er Einträge, Prognose, Datum der Einlage und Spiralentyp, soweit keine andere Einwilligung sie abdeckt.',
      },
      {
        heading: 'Deine Daten löschen',
        body: '„Meine Daten löschen“ im Profil entfernt deine Daten sofort von diesem Handy. Sobald die Anfrage den Server erreicht, wird dein Konto geschlossen, und deine Daten werden innerhalb von 30 Tagen gelöscht. Es bleibt nur ein Vermerk über die Anfrage mit ihren Zeitpunkten und einer zufälligen Kontokennung. Dateien, die du gespeichert oder geteilt hast, bleiben, wo sie sind.',
      },
      {
        heading: 'Wenn du Bedenken hast',
        body: 'Du hast das Recht, dich bei der Datenschutz\u00ADbehörde deines Landes zu beschweren.',
      },
    ],
  },
  medicalNotice: {
    title: 'Kein ärztlicher Rat',
    sections: [
      {
        heading: 'Information, keine Diagnose',
        body: 'Ebba gibt allgemeine Informationen und zeigt, was du eingetragen hast. Die App stellt keine Diagnose und behandelt nichts. Sie ersetzt weder ärztliche Beratung noch deine Kontrolltermine oder die Packungsbeilage deiner Spirale.',
      },
      {
        heading: 'Die Prognose ist eine Schätzung',
        body: 'Sie beruht auf deinen ersten 90 Tagen und auf veröffentlichten Zahlen aus Studien. Deine Blutungen können anders verlaufen. Die Prognose sagt nicht, ob deine Spirale richtig liegt, ob sie dich schützt oder ob du schwanger bist.',
      },
      {
        heading: 'Niemand überwacht dein Tagebuch',
        body: 'Weder deine Einträge noch dein Feedback alarmieren medizinisches Personal. Warte bei Beschwerden nie ab, nur weil Ebba etwas anzeigt.',
      },
      {
        heading: 'Wenn sich etwas nicht richtig anfühlt',
        body: 'Wende dich an deine Praxis. Die Warnzeichen findest du unter „Wann du ärztliche Hilfe brauchst“. Wähle im Notfall die 112.',
      },
    ],
  },
};
