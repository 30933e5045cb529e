import type { medicalHelp as english } from '../en/medicalHelp';

export const medicalHelp: typeof english = {
  title: 'Wann du ärztliche Hilfe brauchst',
  caption: 'Warnzeichen im Überblick',
  introduction:
    'Ernste Probleme mit der Spirale sind selten. Wenn du eines dieser Zeichen bemerkst, hol dir Hilfe – egal, was dein Tagebuch oder deine Prognose sagt.',
  emergency: {
    title: 'Wähle den Notruf',
    advice: 'Ruf die 112 an. In Österreich und der Schweiz gilt auch die 144.',
    signs: [
      'Plötzliche oder starke Bauchschmerzen, vor allem mit Ohnmachts\u00ADgefühl, Übelkeit, Blässe oder Schmerzen an der Schulterspitze',
      'Eine Blutung, die mehr als eine Binde oder einen Tampon pro Stunde durchtränkt',
      'Eine Blutung mit Ohnmachts\u00ADgefühl, starker Schwäche, Beschwerden in der Brust oder Atemnot',
      'Zeichen für Schlaganfall, Herzinfarkt, ein Blutgerinnsel oder eine schwere Allergie, etwa ein hängender Mundwinkel, undeutliche Sprache, Brustschmerzen oder Atemnot',
      'Gedanken daran, dir das Leben zu nehmen',
    ],
  },
  urgent: {
    title: 'Lass dich heute untersuchen',
    advice: 'Ruf jetzt deine Praxis oder den ärztlichen Bereitschafts\u00ADdienst an.',
    signs: [
      'Fieber oder starke Schmerzen in den ersten Tagen nach der Einlage',
      'Schmerzen oder Blutungen, die nach der Einlage stärker werden',
      'Ein positiver Schwanger\u00ADschafts\u00ADtest oder der Verdacht, schwanger zu sein',
      'Einseitige Schmerzen im Unterbauch',
      'Schmerzen bei ausgebliebener Periode oder bei einer neuen Blutung nach einer blutungsfreien Zeit',
      'Zeichen einer Infektion: Unterbauch\u00ADschmerzen, Fieber, Schüttelfrost, ungewöhnlicher Ausfluss oder wunde Stellen im Intimbereich',
      'Sehr starke Kopfschmerzen oder zum ersten Mal Migräne',
      'Gelbe Haut oder gelbe Augen',
    ],
  },
  soon: {
    title: 'Hol dir in den nächsten Tagen Rat',
    advice: 'Wende dich an deine Praxis.',
    signs: [
      'Die Fäden fehlen oder sind viel kürzer, du tastest den Kunststoff oder die Spirale ist herausgerutscht. Verhüte bis zur Kontrolle mit Kondomen. Hattest du in der letzten Woche Sex, ruf noch heute an, denn du könntest schwanger werden',
      'Eine Blutung, die stärker als sonst bleibt, lange anhält, nach einer leichten Phase zunimmt oder dir Sorgen macht',
      'Sechs Wochen seit Beginn deiner letzten Periode, und eine Schwangerschaft ist nicht ausgeschlossen. Mach auch einen Test',
      'Schmerzen beim Sex',
      'Möglicher Kontakt mit einer sexuell übertragbaren Infektion oder eine HIV-Diagnose bei dir oder in deiner Partnerschaft',
      'Ein deutlicher Anstieg deines Blutdrucks',
      'Stimmungs\u00ADveränderungen oder Nieder\u00ADgeschlagenheit',
    ],
  },
  closing:
    'Diese Liste kann nicht alles abdecken. Wenn sich etwas nicht richtig anfühlt, hol dir ärztlichen Rat. Niemand überwacht dein Tagebuch.',
};
