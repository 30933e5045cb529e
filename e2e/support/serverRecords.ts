import { queryDatabase } from './server';

/** Returns the level of each diary row of `userId`, by date. */
export async function readServerLevels(userId: string) {
  const rows = await queryDatabase(
    'SELECT date::text, level FROM diary_diaryentry WHERE user_id = $1',
    [userId],
  );
  return Object.fromEntries(rows.map(({ date, level }) => [date, level]));
}
