import { CervicalMucus, HormoneRelease, Placement, ThinningLining } from '../illustrations/anatomy';
import { CoilSize, UnfoldingCoil } from '../illustrations/coil';
import { DurationChart, ReliabilityChart } from '../illustrations/trialFigures';
import type { Storyboard } from '../storyboard';

export const howTheCoilWorks: Storyboard = {
  slug: 'how-the-coil-works',
  title: { en: ['How a hormonal', 'coil works'], de: ['So wirkt die', 'Hormonspirale'] },
  CoverIllustration: UnfoldingCoil,
  scenes: [
    {
      Illustration: CoilSize,
      layout: 'split',
      en: {
        heading: ['Small and', 'flexible'],
        body: ['The coil is a plastic T,', 'about 3 cm long, with', 'two fine threads.'],
      },
      de: {
        heading: ['Klein und', 'biegsam'],
        body: [
          'Die Hormonspirale ist ein',
          'T aus Kunststoff, etwa',
          '3 cm lang, mit zwei',
          'feinen Fäden.',
        ],
      },
    },
    {
      Illustration: Placement,
      layout: 'split',
      en: {
        heading: ['It sits inside', 'your womb'],
        body: [
          'Placing it takes about',
          '5 to 10 minutes. It can',
          'hurt, so ask about pain',
          'relief beforehand.',
        ],
      },
      de: {
        heading: ['Sie liegt in der', 'Gebärmutter'],
        body: [
          'Die Einlage dauert etwa',
          '5 bis 10 Minuten und kann',
          'wehtun. Frag vorher, was',
          'gegen Schmerzen hilft.',
        ],
      },
    },
    {
      Illustration: HormoneRelease,
      layout: 'split',
      en: {
        heading: ['One hormone,', 'a little each day'],
        body: [
          'It acts mostly in the womb.',
          'A small amount reaches',
          'your blood. There is no',
          'oestrogen in the coil.',
        ],
      },
      de: {
        heading: ['Ein Hormon,', 'nach und nach'],
        body: [
          'Es wirkt vor allem vor Ort.',
          'Eine kleine Menge gelangt',
          'ins Blut. Östrogen enthält',
          'die Spirale nicht.',
        ],
      },
    },
    {
      Illustration: CervicalMucus,
      layout: 'split',
      en: {
        heading: ['Sperm are', 'held back'],
        body: ['The mucus in your cervix', 'gets thicker, and sperm', 'find it harder to move.'],
      },
      de: {
        heading: ['Spermien werden', 'ausgebremst'],
        body: [
          'Der Schleim im',
          'Gebärmutterhals wird',
          'zäher, und Spermien',
          'kommen schlechter voran.',
        ],
      },
    },
    {
      Illustration: ThinningLining,
      layout: 'split',
      en: {
        heading: ['The womb lining', 'gets thinner'],
        body: [
          'Bleeding can be irregular',
          'at first. Later, periods',
          'often become lighter',
          'and shorter, or stop.',
        ],
      },
      de: {
        heading: ['Die Schleimhaut', 'wird dünner'],
        body: [
          'Anfangs kannst du',
          'unregelmäßig bluten.',
          'Später wird die Periode oft',
          'schwächer oder bleibt aus.',
        ],
      },
    },
    {
      Illustration: ReliabilityChart,
      layout: 'split',
      en: {
        heading: ['Very reliable'],
        body: [
          'Fewer than 1 in 100 users',
          'get pregnant in the first',
          'year. You still need',
          'condoms against sexually',
          'transmitted infections.',
        ],
      },
      de: {
        heading: ['Sehr zuverlässig'],
        body: [
          'Weniger als 1 von 100 wird',
          'im ersten Jahr schwanger.',
          'Gegen sexuell übertragbare',
          'Infektionen brauchst du',
          'weiterhin Kondome.',
        ],
      },
    },
    {
      Illustration: DurationChart,
      layout: 'wide',
      en: {
        heading: ['Contraception for years'],
        body: [
          'Ask when to replace it. You can have it removed at',
          'any time, and can then get pregnant straight away.',
        ],
        chartDescription:
          'A coil with 13.5 mg lasts up to 3 years, one with 19.5 mg up to 5 years and one with 52 mg up to 8 years.',
      },
      de: {
        heading: ['Verhütung für Jahre'],
        body: [
          'Frag nach deinem Wechseltermin. Entfernen geht',
          'jederzeit, danach kannst du sofort schwanger werden.',
        ],
        chartDescription:
          'Die Spirale wirkt mit 13,5 mg bis zu 3 Jahre, mit 19,5 mg bis zu 5 Jahre und mit 52 mg bis zu 8 Jahre.',
      },
    },
  ],
  closing: {
    en: ['Unsure about anything?', 'Ask your doctor or nurse.'],
    de: ['Ist dir etwas unklar?', 'Frag in deiner Praxis nach.'],
  },
};
