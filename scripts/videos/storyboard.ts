import type { ComponentType } from 'react';

import { LABELS, type Locale } from './labels';

export const OPENING_SECONDS = 4;
export const SCENE_SECONDS = 10;
export const CLOSING_SECONDS = 5;

/** SVG does not wrap text, so each element is one line on screen. */
export type Lines = string[];

type SceneText = {
  heading: Lines;
  body: Lines;
  /** The figures of a chart in words. Appears only in the transcript. */
  chartDescription?: string;
};

export type Scene = Record<Locale, SceneText> & {
  /** Draws around the origin: within radius 142 for `split`, within 576 × 180 for `wide`. */
  Illustration: ComponentType;
  layout: 'split' | 'wide';
};

export type Storyboard = {
  slug: string;
  title: Record<Locale, Lines>;
  /** The illustration of the poster and the opening card. */
  CoverIllustration: ComponentType;
  scenes: Scene[];
  closing: Record<Locale, Lines>;
};

export function getDurationSeconds({ scenes }: Storyboard): number {
  return OPENING_SECONDS + scenes.length * SCENE_SECONDS + CLOSING_SECONDS;
}

/** Returns plain text with one paragraph per scene. */
export function buildTranscript({ scenes, closing }: Storyboard, locale: Locale): string {
  const paragraphs = scenes.map((scene) => {
    const { heading, chartDescription, body } = scene[locale];
    const headingText = heading.join(' ');
    const headingSentence = headingText.endsWith('?') ? headingText : `${headingText}.`;
    return [headingSentence, chartDescription, ...body].filter(Boolean).join(' ');
  });
  return [...paragraphs, closing[locale].join(' '), LABELS[locale].disclaimer].join('\n\n');
}
