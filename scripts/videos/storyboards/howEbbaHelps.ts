import { ForecastChart } from '../illustrations/bars';
import { BackfilledCalendar, QuickLog } from '../illustrations/diary';
import {
  CheckUpReminder,
  CompletedDiary,
  PrivateDiary,
  Report,
  UnlockRing,
} from '../illustrations/features';
import type { Storyboard } from '../storyboard';

export const howEbbaHelps: Storyboard = {
  slug: 'how-ebba-helps',
  title: { en: ['How Ebba', 'helps you'], de: ['So hilft', 'dir Ebba'] },
  CoverIllustration: CompletedDiary,
  scenes: [
    {
      Illustration: QuickLog,
      layout: 'split',
      en: {
        heading: ['One tap a day'],
        body: [
          'None, spotting or',
          'bleeding: that is all your',
          'diary needs. It works',
          'offline, too.',
        ],
      },
      de: {
        heading: ['Einmal tippen', 'pro Tag'],
        body: [
          'Keine, Schmierblutung',
          'oder Blutung: Mehr braucht',
          'dein Tagebuch nicht.',
          'Das geht auch offline.',
        ],
      },
    },
    {
      Illustration: BackfilledCalendar,
      layout: 'split',
      en: {
        heading: ['Watch your', 'pattern appear'],
        body: [
          'Missed a few days?',
          'Fill them in later, or leave',
          'them empty if you',
          'don’t remember.',
        ],
      },
      de: {
        heading: ['Dein Muster', 'wird sichtbar'],
        body: [
          'Ein paar Tage verpasst?',
          'Trag sie später nach oder',
          'lass sie leer, wenn du dich',
          'nicht erinnerst.',
        ],
      },
    },
    {
      Illustration: UnlockRing,
      layout: 'split',
      en: {
        heading: ['Unlock your', 'prediction'],
        body: [
          'It opens on day 90 if you',
          'have logged at least 80',
          'of those days and Ebba',
          'supports your coil.',
        ],
      },
      de: {
        heading: ['Schalte deine', 'Prognose frei'],
        body: [
          'Das geht ab Tag 90, wenn',
          'mindestens 80 dieser Tage',
          'eingetragen sind und Ebba',
          'deine Spirale unterstützt.',
        ],
      },
    },
    {
      Illustration: ForecastChart,
      layout: 'wide',
      en: {
        heading: ['A look at the next six months'],
        body: [
          'It is an estimate from your diary and published trials.',
          'It is not clinically validated.',
        ],
        chartDescription:
          'An example chart shows three recorded months, then the expected bleeding and spotting days for six more.',
      },
      de: {
        heading: ['Ein Blick auf die nächsten 6 Monate'],
        body: [
          'Die Prognose ist eine Schätzung aus Tagebuch',
          'und Studiendaten. Sie ist nicht klinisch validiert.',
        ],
        chartDescription:
          'Ein Beispiel zeigt drei eingetragene Monate und die erwarteten Tage mit Blutung oder Schmierblutung für sechs weitere.',
      },
    },
    {
      Illustration: CheckUpReminder,
      layout: 'split',
      en: {
        heading: ['Keep up with', 'check-ups'],
        body: [
          'The first is usually 4 to 6',
          'weeks after placement,',
          'then one a year. Ebba',
          'can remind you.',
        ],
      },
      de: {
        heading: ['Kontrollen', 'im Blick'],
        body: [
          'Die erste ist meist 4 bis 6',
          'Wochen nach der Einlage,',
          'dann eine pro Jahr. Ebba',
          'kann dich erinnern.',
        ],
      },
    },
    {
      Illustration: Report,
      layout: 'split',
      en: {
        heading: ['A report for', 'your doctor'],
        body: [
          'From day 90, turn your',
          'diary into a PDF. It is made',
          'on your phone, and you',
          'choose who sees it.',
        ],
      },
      de: {
        heading: ['Ein Bericht für', 'deine Praxis'],
        body: [
          'Ab Tag 90 kannst du dein',
          'Tagebuch als PDF',
          'mitnehmen. Du bestimmst,',
          'wer es sieht.',
        ],
      },
    },
    {
      Illustration: PrivateDiary,
      layout: 'split',
      en: {
        heading: ['Your diary', 'stays yours'],
        body: [
          'It lives on your phone.',
          'Entries are only sent if you',
          'agree, for the prediction',
          'or the study.',
        ],
      },
      de: {
        heading: ['Dein Tagebuch', 'gehört dir'],
        body: [
          'Es liegt auf deinem Handy.',
          'Einträge werden nur mit',
          'deiner Zustimmung für',
          'Prognose oder Studie',
          'gesendet.',
        ],
      },
    },
  ],
  closing: {
    en: ['One day at a time.', 'Start with today.'],
    de: ['Ein Tag nach dem anderen.', 'Fang heute an.'],
  },
};
