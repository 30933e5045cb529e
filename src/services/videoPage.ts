import escapeHtml from 'escape-html';

import type { Video } from '@/api/content';

export const VIDEO_MESSAGES = { ready: 'ready', failed: 'failed' };

/**
 * Returns a page without links that plays `video` and posts `VIDEO_MESSAGES`. `suspend` counts as
 * ready, because a phone that saves data or power loads nothing until the user presses play.
 */
export function createVideoPage({ title, url, poster_url: posterUrl }: Video): string {
  return `<!doctype html>
<html>
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  html, body, video { display: block; width: 100%; height: 100%; margin: 0; background: #000; }
</style>
<script>
  function sendMessage(message) { window.ReactNativeWebView.postMessage(message); }
</script>
</head>
<body>
<video autoplay controls playsinline controlslist="nodownload"
  src="${escapeHtml(url)}"
  poster="${escapeHtml(posterUrl)}"
  aria-label="${escapeHtml(title)}"
  onloadedmetadata="sendMessage('${VIDEO_MESSAGES.ready}')"
  onsuspend="sendMessage('${VIDEO_MESSAGES.ready}')"
  onerror="sendMessage('${VIDEO_MESSAGES.failed}')"></video>
</body>
</html>`;
}
