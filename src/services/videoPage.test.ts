import { createVideo } from '@test/content';

import { createVideoPage } from './videoPage';

test('shows the video inline with controls', () => {
  expect(createVideoPage(createVideo())).toMatch(/<video[^>]* controls playsinline/);
});

test.each(['title', 'url', 'poster_url'])('escapes markup in %s', (field) => {
  const html = createVideoPage(createVideo({ [field]: '"><b>A & B' }));

  expect(html).toContain('="&quot;&gt;&lt;b&gt;A &amp; B"');
});
