import type { TFunction } from 'i18next';

import type { Gem } from '@/api/content';
import { getDateOfDay } from '@/domain/dayNumber';
import { findEntry } from '@/domain/diary';
import { addDays, DAY_MS, getLaterDate, listDates, type LocalDate } from '@/domain/localDate';
import {
  compareDateTimes,
  findPreviousDate,
  isFuture,
  listNextDates,
  type Reminder,
} from '@/domain/reminder';
import { type CurrentTime, type LocalDateTime, toInstant } from '@/domain/timeZone';
import type { LocalNotification } from '@/platform/notifier';
import type { UserData } from '@/storage/userData';

/** Android's limit. iOS keeps 64. */
const MAX_PENDING_COUNT = 50;
const OCCURRENCES_PER_REMINDER = 3;
const DAILY_REMINDER_DAY_COUNT = 14;
const GEM_TIME = '10:00';

export type PlannedNotification = LocalNotification & LocalDateTime;

interface PlanInput {
  data: Pick<UserData, 'diary' | 'profile' | 'reminders' | 'settings'>;
  gems: readonly Gem[];
  pendingIds: ReadonlySet<string>;
  currentTime: CurrentTime;
  t: TFunction;
}

/** The id covers the due time and the title, so a change to either cancels the old notification. */
function assignId(notification: Omit<PlannedNotification, 'id'>): PlannedNotification {
  const { target, date, time, title } = notification;
  return { ...notification, id: [...Object.values(target), date, time, title].join('/') };
}

function planOccurrence(
  reminder: Reminder,
  date: LocalDate,
  { data, t }: PlanInput,
): PlannedNotification {
  const { showsNotificationDetails } = data.settings;
  return assignId({
    target: { kind: 'reminder', reminderId: reminder.id },
    date,
    time: reminder.time,
    title: showsNotificationDetails ? reminder.title : t('reminders.notifications.reminderTitle'),
    body: t('reminders.notifications.reminderBody'),
  });
}

/** Orders the next occurrence of every reminder before the second occurrence of any. */
function planFutureOccurrences(input: PlanInput): PlannedNotification[] {
  return input.data.reminders
    .flatMap((reminder) =>
      listNextDates(reminder, input.currentTime, OCCURRENCES_PER_REMINDER).map((date, index) => ({
        reminder,
        date,
        time: reminder.time,
        index,
      })),
    )
    .sort((first, second) => first.index - second.index || compareDateTimes(first, second))
    .slice(0, MAX_PENDING_COUNT)
    .map(({ reminder, date }) => planOccurrence(reminder, date, input));
}

/** Returns the occurrences of the last 24 hours. */
function planRecentOccurrences(input: PlanInput): PlannedNotification[] {
  const { now, timeZone, today } = input.currentTime;
  const yesterday = addDays(today, -1);
  return input.data.reminders.flatMap((reminder) => {
    const date = findPreviousDate(reminder, input.currentTime);
    const isRecent =
      date !== null &&
      date >= yesterday &&
      toInstant({ date, time: reminder.time }, timeZone) > now - DAY_MS;
    return isRecent ? [planOccurrence(reminder, date, input)] : [];
  });
}

function planDailyReminders({ data, currentTime, t }: PlanInput): PlannedNotification[] {
  const { diary, profile, settings } = data;
  if (!settings.isDailyReminderEnabled || !profile?.placementDate) {
    return [];
  }
  const title = settings.showsNotificationDetails
    ? t('reminders.notifications.diaryDetailedTitle')
    : t('reminders.notifications.diaryTitle');
  const body = t('reminders.notifications.diaryBody');
  return listDates({
    startDate: getLaterDate(currentTime.today, profile.placementDate),
    endDate: addDays(currentTime.today, DAILY_REMINDER_DAY_COUNT - 1),
  })
    .filter((date) => findEntry(diary, date) === undefined)
    .map((date) =>
      assignId({ target: { kind: 'diary' }, date, time: settings.dailyReminderTime, title, body }),
    );
}

function planGems({ data, gems, currentTime, t }: PlanInput): PlannedNotification[] {
  const { areGemNotificationsEnabled, showsNotificationDetails } = data.settings;
  const placementDate = data.profile?.placementDate;
  if (!areGemNotificationsEnabled || !placementDate) {
    return [];
  }
  const neutralTitle = t('reminders.notifications.gemTitle');
  const body = t('reminders.notifications.gemBody');
  // The map keeps one title per date, which limits Gems to one notification a day.
  const titlesByDate = new Map(
    gems.map((gem) => [getDateOfDay(placementDate, gem.publish_day), gem.title]),
  );
  return [...titlesByDate]
    .filter(([date]) => date >= currentTime.today)
    .map(([date, gemTitle]) => {
      const title = showsNotificationDetails ? gemTitle : neutralTitle;
      return assignId({ target: { kind: 'gem' }, date, time: GEM_TIME, title, body });
    });
}

/**
 * Returns the notifications that should be pending, highest priority first. One that has just
 * become due stays in the plan while it is in `pendingIds`, because Android can deliver it late.
 */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  return [
    ...planRecentOccurrences(input),
    ...planFutureOccurrences(input),
    ...[...planDailyReminders(input), ...planGems(input)].sort(compareDateTimes),
  ]
    .filter(
      (notification) =>
        input.pendingIds.has(notification.id) || isFuture(notification, input.currentTime),
    )
    .slice(0, MAX_PENDING_COUNT);
}
