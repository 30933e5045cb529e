import { useTranslation } from 'react-i18next';

import { ProgressRing } from '@/components/diary/ProgressRing';
import { BASELINE_DAY_COUNT } from '@/domain/dayNumber';
import { useLayout } from '@/hooks/useLayout';

export function BaselineRing({ dayNumber }: { dayNumber: number }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  return (
    <ProgressRing
      dayNumber={dayNumber}
      size={isShort ? 'medium' : 'large'}
      label={t('prediction.locked.progress', {
        dayNumber: Math.min(dayNumber, BASELINE_DAY_COUNT),
      })}
    />
  );
}
