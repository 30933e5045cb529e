import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

export const FRAMES_PER_SECOND = 30;

const MAX_VIDEO_BYTES = 2_000_000;

const VIDEO_OPTIONS = [
  ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
  ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
  ['-c:v', 'libx264', '-level', '4.0', '-tune', 'animation', '-crf', '27'],
  ['-movflags', '+faststart', '-threads', '1'],
].flat();

const POSTER_OPTIONS = ['-pix_fmt', 'yuvj444p', '-q:v', '2', '-update', '1'];

export function encodeVideo(frames: ReactElement[], outputPath: string): void {
  runFfmpeg(frames, [...VIDEO_OPTIONS, outputPath]);
  const { size } = statSync(outputPath);
  if (size > MAX_VIDEO_BYTES) {
    throw new Error(`${outputPath} has ${size} bytes, the limit is ${MAX_VIDEO_BYTES}`);
  }
}

export function encodePoster(frame: ReactElement, outputPath: string): void {
  runFfmpeg([frame], [...POSTER_OPTIONS, outputPath]);
}

function runFfmpeg(frames: ReactElement[], outputArguments: string[]): void {
  const frameDirectory = mkdtempSync(path.join(tmpdir(), 'ebba-frames-'));
  const inputArguments = [
    '-framerate',
    `${FRAMES_PER_SECOND}`,
    '-i',
    path.join(frameDirectory, '%d.svg'),
  ];
  try {
    frames.forEach((frame, index) =>
      writeFileSync(path.join(frameDirectory, `${index}.svg`), renderToStaticMarkup(frame)),
    );
    execFileSync(
      'ffmpeg',
      ['-y', '-loglevel', 'error', '-filter_threads', '1', ...inputArguments, ...outputArguments],
      {
        env: { ...process.env, FONTCONFIG_FILE: path.join(__dirname, 'fonts.conf') },
        stdio: ['ignore', 'inherit', 'inherit'],
      },
    );
  } finally {
    rmSync(frameDirectory, { recursive: true });
  }
}
