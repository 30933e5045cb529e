import type { TFunction } from 'i18next';
import { unparse } from 'papaparse';

import { getDayNumber } from '@/domain/dayNumber';
import { listAllEntries } from '@/domain/diary';
import type { UserData } from '@/storage/userData';

/** Without it, Excel reads the file in a legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Translations contain it for narrow screens, but it defeats a search in a spreadsheet. */
const SOFT_HYPHEN = '\u00AD';

/** The library's default pattern does not match a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Returns RFC 4180 text with a header and one row per entry, oldest first. */
export function serializeDiaryCsv({ diary, profile }: UserData, t: TFunction): string {
  const placementDate = profile?.placementDate ?? null;
  const columns = t('backup.csvColumns', { returnObjects: true });
  const levelNames = t('common.dayStates', { returnObjects: true });
  const header = [columns.date, columns.dayNumber, columns.level, columns.note];
  const rows = listAllEntries(diary).map(({ date, level, note }) => [
    date,
    placementDate !== null && date >= placementDate ? getDayNumber(placementDate, date) : '',
    levelNames[level].replaceAll(SOFT_HYPHEN, ''),
    note,
  ]);
  return BYTE_ORDER_MARK + unparse([header, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
