import { DecreasingBars } from '../illustrations/bars';
import { DifferentDiaries, FirstMonthCalendar, LevelDefinitions } from '../illustrations/diary';
import { EmergencyCall, MedicalAdvice } from '../illustrations/features';
import {
  AmenorrhoeaChart,
  BleedingDaysChart,
  ProlongedBleedingChart,
} from '../illustrations/trialFigures';
import type { Storyboard } from '../storyboard';

export const howBleedingChanges: Storyboard = {
  slug: 'how-bleeding-changes',
  title: { en: ['How bleeding', 'changes'], de: ['So ändert sich', 'die Blutung'] },
  CoverIllustration: DecreasingBars,
  scenes: [
    {
      Illustration: LevelDefinitions,
      layout: 'split',
      en: {
        heading: ['Bleeding or', 'spotting?'],
        body: [
          'Bleeding needs a pad,',
          'tampon or similar.',
          'Spotting is so light that',
          'you can do without.',
        ],
      },
      de: {
        heading: ['Blutung oder', 'Schmierblutung?'],
        body: [
          'Bei einer Blutung brauchst',
          'du Binde, Tampon oder',
          'Ähnliches, bei einer',
          'Schmierblutung nicht.',
        ],
      },
    },
    {
      Illustration: FirstMonthCalendar,
      layout: 'split',
      en: {
        heading: ['The start is', 'often irregular'],
        body: [
          'In trials, people had about',
          '16 days of bleeding or',
          'spotting in the first',
          'four weeks, on average.',
        ],
      },
      de: {
        heading: ['Anfangs oft', 'unregelmäßig'],
        body: [
          'In Studien gab es in den',
          'ersten vier Wochen im',
          'Schnitt etwa 16 Tage mit',
          'Blutung oder',
          'Schmierblutung.',
        ],
      },
    },
    {
      Illustration: BleedingDaysChart,
      layout: 'wide',
      en: {
        heading: ['Then it usually settles'],
        body: [
          'This is the average number of days per four weeks',
          'in trials of three hormonal coils.',
        ],
        chartDescription:
          'Bleeding and spotting days fall from about 16 in month 1 to 8 in month 4, 6 in month 7 and 5 in month 12.',
      },
      de: {
        heading: ['Dann wird es meist ruhiger'],
        body: [
          'So viele Tage waren es im Schnitt in vier Wochen,',
          'in Studien mit drei Hormonspiralen.',
        ],
        chartDescription:
          'Die Tage mit Blutung oder Schmierblutung sinken von etwa 16 in Monat 1 auf 8 in Monat 4, 6 in Monat 7 und 5 in Monat 12.',
      },
    },
    {
      Illustration: ProlongedBleedingChart,
      layout: 'split',
      en: {
        heading: ['Long stretches', 'become rarer'],
        body: [
          'With lower-dose coils, over',
          'half of users have a stretch',
          'of more than 14 days at',
          'first. A year on, 6 in 100 do.',
        ],
      },
      de: {
        heading: ['Lange Phasen', 'werden seltener'],
        body: [
          'Bei niedriger Dosis hat',
          'anfangs gut die Hälfte eine',
          'Phase von über 14 Tagen,',
          'nach einem Jahr sind',
          'es noch 6 von 100.',
        ],
      },
    },
    {
      Illustration: AmenorrhoeaChart,
      layout: 'wide',
      en: {
        heading: ['For some, bleeding stops'],
        body: [
          'The first time you go 6 weeks without a period,',
          'take a pregnancy test and talk to your doctor.',
        ],
        chartDescription:
          'After a year, 6% have no bleeding or spotting with 13.5 mg, 12% with 19.5 mg and 19% with 52 mg.',
      },
      de: {
        heading: ['Bei manchen bleibt die Blutung aus'],
        body: [
          'Zum ersten Mal 6 Wochen ohne Periode? Mach einen',
          'Schwangerschaftstest und frag in deiner Praxis nach.',
        ],
        chartDescription:
          'Nach einem Jahr haben mit 13,5 mg 6 % weder Blutung noch Schmierblutung, mit 19,5 mg 12 % und mit 52 mg 19 %.',
      },
    },
    {
      Illustration: DifferentDiaries,
      layout: 'split',
      en: {
        heading: ['Your pattern', 'is your own'],
        body: [
          'People differ a lot.',
          'You may have far fewer',
          'days than the average,',
          'or many more.',
        ],
      },
      de: {
        heading: ['Jeder Körper', 'ist anders'],
        body: [
          'Die Unterschiede sind',
          'groß. Du kannst deutlich',
          'weniger oder mehr Tage',
          'haben als der Schnitt.',
        ],
      },
    },
    {
      Illustration: MedicalAdvice,
      layout: 'split',
      en: {
        heading: ['When to have', 'it checked'],
        body: [
          'See your doctor within',
          'days if bleeding stays',
          'heavy, lasts long, picks up',
          'again or worries you.',
        ],
      },
      de: {
        heading: ['Lass es abklären'],
        body: [
          'Bleibt die Blutung stark,',
          'hält sie lange an, nimmt sie',
          'wieder zu oder macht sie',
          'dir Sorgen? Dann geh in den',
          'nächsten Tagen zur Praxis.',
        ],
      },
    },
    {
      Illustration: EmergencyCall,
      layout: 'split',
      en: {
        heading: ['When it can’t wait'],
        body: [
          'Call emergency services if',
          'you soak more than one',
          'pad or tampon an hour,',
          'bleed and feel faint, or',
          'have sudden or severe',
          'belly pain.',
        ],
      },
      de: {
        heading: ['Im Notfall'],
        body: [
          'Wähle den Notruf, wenn',
          'Binde oder Tampon keine',
          'Stunde halten, du blutest',
          'und fast ohnmächtig wirst',
          'oder dein Bauch plötzlich',
          'oder stark schmerzt.',
        ],
      },
    },
  ],
  closing: {
    en: ['Find more warning signs in Ebba,', 'under “When to get medical help”.'],
    de: ['Weitere Warnzeichen kannst du', 'jederzeit in Ebba nachlesen.'],
  },
};
