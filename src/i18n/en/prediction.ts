export const prediction = {
  title: 'Prediction',
  scope: 'Your likely bleeding on days 91–270',
  profiles: {
    P1_mostly_absent: {
      name: 'Little or no bleeding',
      description:
        'With a diary like yours, days 91 to 270 most likely bring few or no days of bleeding or spotting.',
    },
    P2_decreasing: {
      name: 'Settling down',
      description:
        'With a diary like yours, days 91 to 270 most likely bring fewer days of bleeding or spotting, or a steady, low number.',
    },
    P3_irregular_persistent: {
      name: 'Ongoing, irregular bleeding',
      description:
        'With a diary like yours, bleeding or spotting most likely goes on for several days each month from day 91 to 270, often without a fixed rhythm.',
    },
  },
  estimate_one: 'about {{count}} day, likely {{lowerBound}}–{{upperBound}}',
  estimate_other: 'about {{count}} days, likely {{lowerBound}}–{{upperBound}}',
  pastEstimate_one: 'the prediction was about {{count}} day, likely {{lowerBound}}–{{upperBound}}',
  pastEstimate_other:
    'the prediction was about {{count}} days, likely {{lowerBound}}–{{upperBound}}',
  disclaimer:
    'The prediction is a statistical estimate from published trial figures. It has not been clinically validated, is not a diagnosis and does not replace advice from a healthcare professional.',
  status: {
    waiting_one: 'Prediction tomorrow',
    waiting_other: 'Prediction in {{count}} days',
    missingEntries_one: '{{count}} more entry needed',
    missingEntries_other: '{{count}} more entries needed',
    unsupported: 'No prediction for this coil',
    eligible: 'Ready to unlock',
    pending: 'Working it out',
    failed: 'Needs another try',
    unlocked: 'Your prediction is ready',
    past: 'Your earlier prediction',
  },
  locked: {
    title: 'Your prediction is still locked',
    message:
      'After 90 days of diary, Ebba can estimate your bleeding for the six months that follow.',
    progress: '{{dayNumber}}/90',
    checklistTitle: 'What it needs',
    met: 'Done',
    unmet: 'Still open',
    dayReached: 'Day 90 reached',
    dayPending: 'Reach day 90',
    dayPendingCaption_one: 'Tomorrow, {{date}}',
    dayPendingCaption_other: 'In {{count}} days, on {{date}}',
    entries: '{{entryCount}} of 80 days logged',
    enoughEntries: '{{entryCount}} days logged',
    enoughEntriesCaption: 'At least 80 of days 1–90 are needed.',
    missingEntriesCaption_one: '{{count}} more is needed within days 1–90.',
    missingEntriesCaption_other: '{{count}} more are needed within days 1–90.',
    supportedDevice: 'Supported coil',
    unsupportedDeviceCaption:
      'The prediction covers three products only. Check your patient card for the dose.',
    changeDevice: 'Change coil type',
  },
  eligible: {
    title: 'Your prediction is ready to unlock',
    message: 'You logged {{entryCount}} of your first 90 days. See what is sent before you decide.',
    review: 'Review and unlock',
  },
  consent: {
    title: 'Unlock your prediction',
    introduction:
      'Ebba sends exactly this to its server, encrypted, and stores it with your account:',
    entries: 'Date and level for days 1–90',
    entriesCaption: '{{entryCount}} entries: none, spotting or bleeding',
    notSent:
      'Your nickname, notes and reminders stay on this phone. You can withdraw in Profile at any time, and the server then deletes this data.',
    pastForecast:
      'The prediction covers days 91–270. For you, all of those days have already passed.',
    endsStudy:
      'You joined the study with another placement date or coil type. Unlocking ends your part in it and deletes your study days from the server.',
    agreement: 'I agree that Ebba uses this health data to work out my prediction.',
    offline: 'Try again when you are back online.',
    unlock: 'Unlock',
  },
  pending: {
    title: 'Working out your prediction',
    message: 'This usually takes a moment. You can leave this screen; the result will be here.',
    offline: 'Your result will appear when you are back online.',
  },
  failed: {
    title: 'Ebba could not work out your prediction',
    message: 'Your diary is safe. Please try again.',
  },
  unlocked: {
    profileLabel: 'Your likely profile',
    checkAdviceTitle: 'Please have your bleeding checked',
    checkAdvice:
      'You logged {{dayCount}} days of bleeding or spotting in days 61–90. Whatever the prediction says, bleeding that increases or stays frequent is a reason to talk to your healthcare professional.',
    forecastTitle: 'Month by month',
    forecastCaption:
      'Days with bleeding or spotting in each 30 days. The line shows the likely range.',
    current: 'Now',
    methodTitle: 'How it is worked out',
    method:
      'Ebba compares your first 90 days with published results from clinical trials of the same dose. Like a growth chart, it carries your position forward, a little closer to the average each month. The range is designed to hold for about 8 in 10 people, so your own bleeding can fall outside it.',
    unlockDate: 'Unlocked on {{date}}. Later changes to your diary do not affect it.',
    createReport: 'Create report',
  },
};
