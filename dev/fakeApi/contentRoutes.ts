import shippedVideos from '../../server/content/shipped/videos/videos.json';
import type { FakeRequest, FakeRoutes, Schemas } from './types';

const source = 'Sample content of the fake API';

const FAQ_ITEMS: Schemas['FaqItem'][] = [
  {
    id: 1,
    category: 'how_it_works',
    question: 'What is a hormonal coil?',
    answer: 'A small plastic T that sits in your womb and releases a little hormone each day.',
    source,
  },
  {
    id: 2,
    category: 'placement',
    question: 'Does the fitting hurt?',
    answer: 'It can hurt, so ask about pain relief beforehand.',
    source,
  },
  {
    id: 3,
    category: 'bleeding',
    question: 'When will my bleeding settle?',
    answer: 'For many people, within 3 to 6 months. Periods often become:\n\n• lighter\n• shorter',
    source,
  },
];

const GEMS: Schemas['Gem'][] = [
  { id: 1, publish_day: 1, title: 'Take it easy', body: 'Rest if you feel like it.', source },
  { id: 2, publish_day: 20, title: 'Build a habit', body: 'Log at the same time daily.', source },
  { id: 3, publish_day: 33, title: 'Bring your questions', body: 'Write them down first.', source },
];

/** The preview serves the shipped video files from its root. */
function listVideos(locale: string): Schemas['Video'][] {
  return shippedVideos
    .filter((video) => video.locale === locale)
    .map(({ position, title, duration_s, transcript, video_file, poster_file }) => ({
      id: position,
      title,
      duration_s,
      transcript,
      url: `/${video_file}`,
      poster_url: `/${poster_file}`,
      thumbnail_url: `/${poster_file}`,
    }));
}

function createListRoute<Item>(listItems: (locale: string) => Item[]) {
  return ({ query, requireUser }: FakeRequest<undefined>): Item[] => {
    requireUser();
    return listItems(query.locale ?? 'en');
  };
}

/** The FAQ and the Gems have no translations, so every locale gets the English fallback. */
export const contentRoutes: FakeRoutes = {
  'GET /content/faq': createListRoute(() => FAQ_ITEMS),
  'GET /content/gems': createListRoute(() => GEMS),
  'GET /content/videos': createListRoute(listVideos),
};
