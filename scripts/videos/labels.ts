export const LOCALES = ['en', 'de'] as const;

export type Locale = (typeof LOCALES)[number];

const englishLabels = {
  none: 'None',
  spotting: 'Spotting',
  bleeding: 'Bleeding',
  example: 'Example',
  days: 'days',
  diary: 'Your diary',
  prediction: 'Your prediction',
  report: 'Report',
  firstMonths: 'First 3 months',
  afterOneYear: 'After a year',
  disclaimer: 'General information, not medical advice.',
  formatMonth: (monthNumber: number) => `Month ${monthNumber}`,
  formatMaximumYears: (yearCount: number) => `up to ${yearCount} years`,
  formatPercent: (percent: number) => `${percent}%`,
};

export type Labels = typeof englishLabels;

/** Text inside the illustrations and on the closing card. */
export const LABELS: Record<Locale, Labels> = {
  en: englishLabels,
  de: {
    none: 'Keine',
    spotting: 'Schmierblutung',
    bleeding: 'Blutung',
    example: 'Beispiel',
    days: 'Tage',
    diary: 'Dein Tagebuch',
    prediction: 'Deine Prognose',
    report: 'Bericht',
    firstMonths: 'Erste 3 Monate',
    afterOneYear: 'Nach einem Jahr',
    disclaimer: 'Allgemeine Informationen, kein ärztlicher Rat.',
    formatMonth: (monthNumber) => `Monat ${monthNumber}`,
    formatMaximumYears: (yearCount) => `bis zu ${yearCount} Jahre`,
    formatPercent: (percent) => `${percent} %`,
  },
};
