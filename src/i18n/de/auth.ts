import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  email: 'E-Mail',
  password: 'Passwort',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  existingAccount: 'Ich habe schon ein Konto',
  countries: {
    AT: 'Österreich',
    CH: 'Schweiz',
    DE: 'Deutschland',
    GB: 'Vereinigtes Königreich',
    IE: 'Irland',
  },
  welcome: {
    tagline: 'Deine Begleiterin im Alltag mit der Hormonspirale',
    features: {
      diary: {
        title: 'Blutungen täglich eintragen',
        caption: 'Dein privates Tagebuch, ein Tippen genügt',
      },
      learn: {
        title: 'Deinen Körper verstehen',
        caption: 'Klare Antworten, kurze Videos und Tipps',
      },
      prediction: {
        title: 'Sehen, was kommen kann',
        caption: 'Nach 90 Tagen eine Prognose für 6 Monate',
      },
    },
    country: 'Land',
    countryPlaceholder: 'Land auswählen',
    countryHint: 'Wo du deinen Code bekommen hast',
    code: 'Zugangscode',
    codeHint: '8 Zeichen, von deiner Praxis',
  },
  signUp: {
    title: 'Erstelle dein Konto',
    subtitle: 'Dein Tagebuch bleibt auf diesem Handy, solange du es nicht selbst teilst.',
    passwordHint: 'Mindestens {{minLength}} Zeichen, gern mehrere Wörter.',
    acceptTerms:
      'Ich akzeptiere die Nutzungs\u00ADbedingungen und habe die Hinweise zum Datenschutz gelesen.',
    acceptMedicalNotice: 'Mir ist bewusst, dass Ebba keine ärztliche Beratung ersetzt.',
    submit: 'Konto erstellen',
    changeCode: 'Anderen Code eingeben',
  },
  signIn: {
    signedOut: {
      title: 'Willkommen zurück',
      subtitle: 'Melde dich mit E-Mail und Passwort an.',
      leave: 'Neues Konto erstellen',
    },
    sessionExpired: {
      title: 'Bitte melde dich erneut an',
      subtitle:
        'Dein Tagebuch ist sicher auf diesem Handy und funktioniert auch ohne Anmeldung. Das Freischalten der Prognose, neue Inhalte, Feedback und die Studie warten so lange.',
      leave: 'Weiter zu meinem Tagebuch',
    },
    forgotPassword: 'Passwort vergessen?',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    subtitle:
      'Wir schicken dir einen Link, mit dem du ein neues wählst. Dein Tagebuch bleibt, wie es ist.',
    submit: 'Link senden',
    sentTitle: 'Schau in dein Postfach',
    sentMessage:
      'Wenn es für {{email}} ein Ebba-Konto gibt, ist ein Link unterwegs. Er gilt eine Stunde. Sieh auch im Spam-Ordner nach.',
    backToSignIn: 'Zurück zur Anmeldung',
    sendAgain: 'Erneut senden oder Adresse ändern',
  },
  errors: {
    countryRequired: 'Wähle dein Land aus.',
    codeMalformed: 'Gib die 8 Buchstaben und Ziffern deines Codes ein.',
    codeNotRecognised: 'Code nicht erkannt – frag in deiner Praxis nach.',
    emailRequired: 'Gib deine E-Mail-Adresse ein.',
    emailInvalid: 'Gib eine Adresse wie name@example.org ein.',
    emailTaken: 'Für diese Adresse gibt es schon ein Konto. Melde dich damit an.',
    passwordRequired: 'Gib dein Passwort ein.',
    passwordTooShort: 'Verwende mindestens {{minLength}} Zeichen.',
    passwordTooLong: 'Verwende höchstens {{maxLength}} Zeichen.',
    passwordTooCommon: 'Dieses Passwort ist zu leicht zu erraten. Wähle ein anderes.',
    credentialsInvalid: 'E-Mail oder Passwort stimmt nicht.',
    agreementRequired: 'Bitte bestätige das, um fortzufahren.',
  },
};
