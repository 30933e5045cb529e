/**
 * Renders the shipped videos, their posters and videos.json.
 * Usage: `npx tsx scripts/videos/render.ts`. Requires ffmpeg with librsvg and libx264 on PATH.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createElement } from 'react';

import { Poster, VideoFrame } from './components/frames';
import { encodePoster, encodeVideo, FRAMES_PER_SECOND } from './encoder';
import { type Locale, LOCALES } from './labels';
import { buildTranscript, getDurationSeconds, type Storyboard } from './storyboard';
import { howBleedingChanges } from './storyboards/howBleedingChanges';
import { howEbbaHelps } from './storyboards/howEbbaHelps';
import { howTheCoilWorks } from './storyboards/howTheCoilWorks';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../server/content/shipped/videos');
const STORYBOARDS = [howTheCoilWorks, howBleedingChanges, howEbbaHelps];

/** Writes the video and poster of `storyboard`, and returns its entry in videos.json. */
function renderVideo(storyboard: Storyboard, locale: Locale, position: number) {
  const entry = {
    slug: storyboard.slug,
    locale,
    position,
    title: storyboard.title[locale].join(' '),
    duration_s: getDurationSeconds(storyboard),
    transcript: buildTranscript(storyboard, locale),
    video_file: `${storyboard.slug}.${locale}.mp4`,
    poster_file: `${storyboard.slug}.${locale}.jpg`,
  };
  console.log(`Rendering ${entry.video_file}`);
  const frames = Array.from({ length: entry.duration_s * FRAMES_PER_SECOND }, (_, index) =>
    createElement(VideoFrame, { storyboard, locale, time: index / FRAMES_PER_SECOND }),
  );
  encodeVideo(frames, path.join(OUTPUT_DIRECTORY, entry.video_file));
  encodePoster(
    createElement(Poster, { storyboard, locale }),
    path.join(OUTPUT_DIRECTORY, entry.poster_file),
  );
  return entry;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
const entries = STORYBOARDS.flatMap((storyboard, index) =>
  LOCALES.map((locale) => renderVideo(storyboard, locale, index + 1)),
);
writeFileSync(path.join(OUTPUT_DIRECTORY, 'videos.json'), `${JSON.stringify(entries, null, 2)}\n`);
