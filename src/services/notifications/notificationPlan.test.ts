import fc from 'fast-check';

import { addDays } from '@/domain/localDate';
import { partitionReminders } from '@/domain/reminder';
import { toInstant } from '@/domain/timeZone';
import { createLocalization } from '@/i18n/localization';
import { createDiary, createProfile } from '@test/factories';
import { createCurrentTime, createReminder, createSettings } from '@test/reminders';

import { planNotifications } from './notificationPlan';

/** Day 10 of the default profile. */
const NOW = '2027-01-10 12:00';
const ALL_KINDS_ENABLED = { areGemNotificationsEnabled: true, isDailyReminderEnabled: true };

function createPlan({
  now = NOW,
  language = 'en',
  gems = [],
  pending = [],
  settings = {},
  ...data
}) {
  return planNotifications({
    data: {
      diary: {},
      profile: createProfile(),
      reminders: [],
      settings: createSettings(settings),
      ...data,
    },
    gems,
    pendingIds: new Set(pending.map(({ id }) => id)),
    currentTime: createCurrentTime(now),
    t: createLocalization({ languageTags: [language], uses24HourClock: true }).t,
  });
}

function createGems(publishDays) {
  return publishDays.map((day) => ({ publish_day: day, title: 'Why spotting happens' }));
}

function listTimes(plan) {
  return plan.map(({ date, time }) => `${date} ${time}`);
}

describe('check-ups', () => {
  test('plans three occurrences of a series', () => {
    const plan = createPlan({ reminders: [createReminder({ repeat: 'm6' })] });

    expect(listTimes(plan)).toEqual(['2027-06-10 09:00', '2027-12-10 09:00', '2028-06-10 09:00']);
  });

  test('a distant check-up takes priority over 80 earlier Gems', () => {
    const plan = createPlan({
      reminders: [createReminder({ firstDueDate: '2027-07-29' })],
      gems: createGems(Array.from({ length: 80 }, (_, index) => 11 + index)),
      settings: ALL_KINDS_ENABLED,
    });

    expect(plan).toHaveLength(50);
    expect(listTimes(plan)).toContain('2027-07-29 09:00');
  });
});

describe('an occurrence that is due', () => {
  const reminders = [createReminder()];
  const pending = createPlan({ reminders });

  test('stays planned while its notification is pending', () => {
    expect(createPlan({ reminders, pending, now: '2027-06-11 08:59' })).toEqual(pending);
  });

  test('leaves the plan after 24 hours', () => {
    expect(createPlan({ reminders, pending, now: '2027-06-11 09:00' })).toEqual([]);
  });

  test('leaves the plan once it is delivered', () => {
    expect(createPlan({ reminders, now: '2027-06-10 09:01' })).toEqual([]);
  });

  test('leaves the plan when its time is edited', () => {
    const editedReminders = [createReminder({ time: '08:00' })];

    expect(createPlan({ reminders: editedReminders, pending, now: '2027-06-10 09:01' })).toEqual(
      [],
    );
  });

  test('leaves the plan when its details are switched off', () => {
    const detailedPlan = createPlan({ reminders, settings: { showsNotificationDetails: true } });

    expect(createPlan({ reminders, pending: detailedPlan, now: '2027-06-10 09:01' })).toEqual([]);
  });
});

describe('the daily reminder', () => {
  const settings = { isDailyReminderEnabled: true, dailyReminderTime: '21:15' };

  test('covers 14 days from today at the chosen time', () => {
    const expectedTimes = Array.from({ length: 14 }, (_, index) => `2027-01-${10 + index} 21:15`);

    expect(listTimes(createPlan({ settings }))).toEqual(expectedTimes);
  });

  test('skips a logged day', () => {
    const plan = createPlan({ settings, diary: createDiary({ '2027-01-10': 'none' }) });

    expect(plan[0].date).toBe('2027-01-11');
  });
});

describe('Gems', () => {
  const settings = { areGemNotificationsEnabled: true };

  test('two Gems of one day share one notification', () => {
    expect(listTimes(createPlan({ settings, gems: createGems([12, 12]) }))).toEqual([
      '2027-01-12 10:00',
    ]);
  });

  test('past Gems get no notification', () => {
    expect(createPlan({ settings, gems: createGems([1, 9, 10]) })).toEqual([]);
  });
});

test('plans neither Gems nor the daily reminder by default', () => {
  expect(createPlan({ gems: createGems([12]) })).toEqual([]);
});

test('plans neither Gems nor the daily reminder before placement', () => {
  const profile = createProfile({ placementDate: null });

  expect(createPlan({ profile, gems: createGems([12]), settings: ALL_KINDS_ENABLED })).toEqual([]);
});

describe('notification text', () => {
  const content = {
    profile: createProfile({ nickname: 'Livia' }),
    reminders: [createReminder({ title: 'Coil check with Dr Sandoval' })],
    gems: createGems([12]),
  };

  test.each(['en', 'de'])('is neutral by default in %s', (language) => {
    const plan = createPlan({ ...content, language, settings: ALL_KINDS_ENABLED });

    expect(new Set(plan.map(({ target }) => target.kind)).size).toBe(3);
    expect(JSON.stringify(plan)).not.toMatch(
      /livia|sandoval|coil|check|bleed|spotting|gyn|spirale|blut|kontroll|arzt/i,
    );
  });

  test('has the titles when details are switched on', () => {
    const plan = createPlan({
      ...content,
      settings: { areGemNotificationsEnabled: true, showsNotificationDetails: true },
    });

    expect(plan.map(({ title }) => title)).toEqual([
      'Coil check with Dr Sandoval',
      'Why spotting happens',
    ]);
  });
});

describe('any plan', () => {
  const currentTime = createCurrentTime(NOW);
  const schedules = fc.record({
    firstDueDate: fc
      .integer({ min: -400, max: 3000 })
      .map((offset) => addDays(currentTime.today, offset)),
    time: fc.constantFrom('00:00', '12:00', '12:01'),
    repeat: fc.constantFrom('none', 'm6', 'm12'),
  });
  const inputs = fc.record({
    reminders: fc
      .array(schedules, { maxLength: 50, size: 'max' })
      .map((items) =>
        items.map((schedule, index) => createReminder({ ...schedule, id: `${index}` })),
      ),
    gems: fc
      .array(fc.integer({ min: 1, max: 365 }), { maxLength: 100, size: 'max' })
      .map(createGems),
    settings: fc.constant(ALL_KINDS_ENABLED),
  });

  test('has at most 50 notifications', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        expect(createPlan(input).length).toBeLessThanOrEqual(50);
      }),
    );
  });

  test('has unique ids', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const ids = createPlan(input).map(({ id }) => id);

        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });

  test('adds only future notifications', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const instants = createPlan(input).map((notification) =>
          toInstant(notification, currentTime.timeZone),
        );

        expect(Math.min(...instants)).toBeGreaterThan(currentTime.now);
      }),
    );
  });

  test('contains the next occurrence of up to 50 reminders', () => {
    fc.assert(
      fc.property(inputs, (input) => {
        const plannedKeys = createPlan(input).map(
          ({ target, date }) => `${target.reminderId} ${date}`,
        );

        for (const { reminder, date } of partitionReminders(input.reminders, currentTime)
          .upcoming) {
          expect(plannedKeys).toContain(`${reminder.id} ${date}`);
        }
      }),
    );
  });
});
