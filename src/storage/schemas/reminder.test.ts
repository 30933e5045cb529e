import { createReminder } from '@test/reminders';

import { reminderSchema } from './reminder';

test.each(['0001-01-01', '9999-12-31'])('rejects the first due date %s', (firstDueDate) => {
  expect(() => reminderSchema.parse(createReminder({ firstDueDate }))).toThrow(
    'expected a date from 2000-01-01 to 2099-12-31',
  );
});
