import type { ContentResource, FaqItem, Gem, Video } from '@/api/content';

import type { Phone } from './phone';

export function createFaqItem(id: number, overrides: Partial<FaqItem> = {}): FaqItem {
  return {
    id,
    category: 'bleeding',
    question: `Question ${id}`,
    answer: `Answer ${id}`,
    source: 'Patient leaflet',
    ...overrides,
  };
}

export function createGem(publishDay: number, title = `Tip ${publishDay}`): Gem {
  return { id: publishDay, publish_day: publishDay, title, body: 'Text', source: 'Ebba' };
}

export function createVideo(overrides: Partial<Video> = {}): Video {
  return {
    id: 1,
    title: 'How it works',
    url: 'https://api.ebba.example/media/video.mp4',
    poster_url: 'https://api.ebba.example/media/poster.jpg',
    thumbnail_url: 'https://api.ebba.example/media/thumbnail.jpg',
    duration_s: 65,
    transcript: 'Small and flexible.',
    ...overrides,
  };
}

export function serveContent(phone: Phone, resource: ContentResource, body: unknown) {
  phone.apiTransport.routes[`GET /content/${resource}`] = () => body;
}
