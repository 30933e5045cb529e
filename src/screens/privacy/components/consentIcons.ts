import { mdiChartTimelineVariant, mdiFlaskOutline, mdiMessageTextOutline } from '@mdi/js';

import type { ConsentKind } from '@/domain/upload';

export const CONSENT_ICONS: Record<ConsentKind, string> = {
  prediction: mdiChartTimelineVariant,
  study: mdiFlaskOutline,
  feedback: mdiMessageTextOutline,
};
