import type { ColorName } from './colors';

export type Tone = 'neutral' | 'primary' | 'warning' | 'error';

export const TONES: Record<Tone, { container: ColorName; content: ColorName }> = {
  neutral: { container: 'surfaceVariant', content: 'onSurfaceVariant' },
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  warning: { container: 'tertiaryContainer', content: 'onTertiaryContainer' },
  error: { container: 'errorContainer', content: 'onErrorContainer' },
};
