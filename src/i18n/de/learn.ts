import type { learn as english } from '../en/learn';

export const learn: typeof english = {
  sections: { faq: 'Fragen', videos: 'Videos', gems: 'Gems' },
  source: 'Quelle: {{source}}',
  offline: {
    faq: 'Geh einmal online, um die Antworten zu laden. Danach kannst du sie überall lesen.',
    videos: 'Geh online, um die Videos zu sehen.',
    gems: 'Geh einmal online, um deine Gems zu laden. Danach kannst du sie überall lesen.',
  },
  failed: {
    title: 'Das Laden hat nicht geklappt',
    message: 'Prüfe deine Verbindung oder versuche es gleich noch einmal.',
  },
  empty: {
    faq: 'Noch keine Antworten',
    videos: 'Noch keine Videos',
    gems: 'Noch keine Gems',
    message: 'Schau in ein paar Tagen wieder vorbei.',
  },
  faq: {
    search: 'Antworten suchen',
    clearSearch: 'Suche löschen',
    categoryFilter: 'Thema',
    allCategories: 'Alle',
    categories: {
      how_it_works: 'Wirkung',
      placement: 'Einlage',
      bleeding: 'Blutungen',
      daily_life: 'Alltag',
      side_effects: 'Nebenwirkungen',
      check_ups: 'Kontrolle und Entfernung',
      app_and_privacy: 'Ebba und deine Daten',
    },
    resultCount_one: '{{count}} Antwort',
    resultCount_other: '{{count}} Antworten',
    noResults: 'Keine Antwort gefunden',
    noResultsMessage: 'Versuche es mit weniger oder anderen Wörtern oder frag in deiner Praxis.',
    showAll: 'Alle Fragen anzeigen',
  },
  videos: {
    screenTitle: 'Video',
    play: '{{title}} abspielen, {{duration}}',
    transcript: 'Zum Nachlesen',
    offlineMessage: 'Geh online, um das Video anzusehen, oder lies den Text unten.',
    failed: 'Das Video lässt sich nicht abspielen',
    removed: 'Dieses Video gibt es nicht mehr',
    showAll: 'Alle Videos anzeigen',
  },
  gems: {
    label: 'Gem · Tag {{dayNumber}}',
    showAll: 'Alle Gems',
    next_one: 'Dein nächstes Gem kommt morgen',
    next_other: 'Dein nächstes Gem kommt in {{count}} Tagen',
    beforePlacement: {
      title: 'Gems starten mit deiner Spirale',
      message: 'Gems sind kurze Tipps für jede Phase. Los geht es am Tag der Einlage.',
      action: 'Mehr über die Einlage',
    },
  },
};
