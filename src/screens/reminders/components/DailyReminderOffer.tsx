export function DailyReminderOffer() {
  return null;
}
