import type { home as english } from '../en/home';

export const home: typeof english = {
  greeting: 'Hallo, {{nickname}}',
  dayOfBaseline: 'Tag {{dayNumber}} von 90',
  loggedDays_one: '{{count}} Tag erfasst',
  loggedDays_other: '{{count}} Tage erfasst',
  quickLog: { title: 'Wie ist es heute?', addNote: 'Notiz ergänzen', editNote: 'Notiz ändern' },
  missedDays_one: '{{count}} Tag nicht erfasst',
  missedDays_other: '{{count}} Tage nicht erfasst',
  preparation: {
    title: 'Vor deiner Einlage',
    message:
      'Dein Tagebuch beginnt am Tag der Einlage. Bis dahin kannst du dich in Ruhe vorbereiten.',
    tipsTitle: 'So bereitest du dich vor',
    contraception: {
      title: 'Verhüte weiter wie bisher',
      caption: 'Bleib bis zum Termin bei deiner jetzigen Methode.',
    },
    painRelief: {
      title: 'Frag nach Schmerzlinderung',
      caption: 'Die Einlage fühlt sich für alle anders an. Sprich vorher darüber.',
    },
    meal: { title: 'Iss und trink vorher etwas', caption: 'Manchen ist danach kurz schwindelig.' },
    addAppointment: 'Termin eintragen',
    addAppointmentCaption: 'Ebba erinnert dich daran',
  },
};
