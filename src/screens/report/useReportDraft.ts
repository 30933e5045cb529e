import { useMemo, useState } from 'react';

import type { DateRange } from '@/domain/localDate';
import type { PlacedProfile } from '@/domain/profile';
import { createReport } from '@/domain/report';
import { findRangeError, getPresetRange, type RangePreset } from '@/domain/reportRange';
import { useToday } from '@/hooks/useDeviceState';
import { useActivePrediction, useDiary } from '@/hooks/useUserData';

/** Holds the options and returns the report that they give, or `null` if the range is invalid. */
export function useReportDraft(profile: PlacedProfile) {
  const today = useToday();
  const diary = useDiary();
  const activePrediction = useActivePrediction();
  const [rangeSelection, setRangeSelection] = useState<RangePreset | DateRange>('allDays');
  const [includesPrediction, setIncludesPrediction] = useState(true);
  const [includesNotes, setIncludesNotes] = useState(false);

  const diaryRange = { startDate: profile.placementDate, endDate: today };
  const range =
    typeof rangeSelection === 'string'
      ? getPresetRange(rangeSelection, diaryRange)
      : rangeSelection;
  const isRangeValid = findRangeError(range, diaryRange) === null;
  const prediction = includesPrediction ? activePrediction : null;
  const { startDate, endDate } = range;
  const report = useMemo(() => {
    const options = { creationDate: today, profile, includesNotes, prediction };
    return isRangeValid ? createReport(diary, { ...options, range: { startDate, endDate } }) : null;
  }, [diary, today, profile, includesNotes, prediction, isRangeValid, startDate, endDate]);

  return {
    report,
    diaryRange,
    range,
    rangeSelection,
    setRangeSelection,
    hasPrediction: activePrediction !== null,
    includesPrediction: prediction !== null,
    setIncludesPrediction,
    includesNotes,
    setIncludesNotes,
  };
}

export type ReportDraft = ReturnType<typeof useReportDraft>;
