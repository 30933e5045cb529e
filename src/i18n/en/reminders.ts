export const reminders = {
  add: 'Add reminder',
  upcoming: 'Upcoming',
  earlier: 'Earlier',
  suggested: 'Suggested for you',
  next: 'Next reminder',
  lastDue: 'Last due {{date}}',
  openSettings: 'Open settings',
  empty: {
    title: 'No reminders yet',
    message: 'Check-ups are months apart. Let Ebba keep the dates in mind for you.',
    action: 'Add a check-up reminder',
  },
  repeat: {
    none: 'Never',
    m6: 'Every 6 months',
    m12: 'Every 12 months',
  },
  distance: {
    today: 'Today',
    future: {
      oneDay: 'Tomorrow',
      days: 'In {{amount}} days',
      weeks: 'In {{amount}} weeks',
      months: 'In {{amount}} months',
      years: 'In {{amount}} years',
    },
    past: {
      oneDay: 'Yesterday',
      days: '{{amount}} days ago',
      weeks: '{{amount}} weeks ago',
      months: '{{amount}} months ago',
      years: '{{amount}} years ago',
    },
  },
  suggestions: {
    fitting: {
      title: 'Placement appointment',
      advice: 'Enter the date and time that your practice or clinic gave you.',
    },
    firstCheckUp: {
      title: 'First check-up',
      advice:
        'A check-up is recommended 4 to 6 weeks after placement. Change the date if you already have an appointment.',
    },
    yearlyCheckUp: {
      title: 'Yearly check-up',
      advice: 'A check-up is recommended once a year, and sooner if anything worries you.',
    },
    replacement: {
      title: 'Replacement due',
      advice:
        'Going by its dose, your coil is due for replacement by {{date}}. Confirm the date with whoever placed it: it can be earlier, for example if it treats heavy periods.',
    },
  },
  fittingCaption: 'Add the date you were given',
  form: {
    newTitle: 'New reminder',
    editTitle: 'Your reminder',
    title: 'Title',
    titlePlaceholder: 'For example, Check-up',
    date: 'Date',
    time: 'Time',
    repeat: 'Repeat',
    preview: 'Ebba will remind you on',
    dateTime: '{{date}} at {{time}}',
    dueToday: 'This was due today at {{time}}.',
    dueEarlier: 'This was due on {{date}} at {{time}}.',
    saved: 'Reminder saved',
  },
  errors: {
    titleMissing: 'Give the reminder a title.',
    titleTooLong: '$t(common.errors.tooLong)',
    dateOutOfRange: 'Choose a date between the years 2000 and 2099.',
    datePast: 'Choose today or a later date.',
    timePast: 'Choose a later time.',
  },
  deletion: {
    action: 'Delete reminder',
    title: 'Delete this reminder?',
    message: 'Ebba will no longer remind you of “{{title}}”.',
    done: 'Reminder deleted',
  },
  calendar: {
    action: 'Add to calendar',
    caption: 'Appears there as “{{summary}}”',
    unsavedCaption: 'Save your changes first',
    neutralSummary: 'Ebba reminder',
  },
  permission: {
    undetermined: {
      title: 'Notifications are not on yet',
      message: 'Ebba needs your permission to remind you.',
    },
    denied: {
      title: 'Notifications are off',
      message: 'Ebba cannot alert you until you allow them in your phone’s settings.',
    },
    blockedMessage: '“{{channel}}” is switched off for Ebba in your phone’s settings.',
    allow: 'Allow notifications',
  },
  schedulingFailure:
    'Your reminders are saved, but your phone did not accept all of their notifications.',
  hibernation: {
    title: 'Keep distant reminders working',
    message:
      'Android pauses apps that stay closed for a few months, and their reminders too. In Ebba’s app settings, switch off “Pause app activity if unused” (the name varies by phone). Or open a reminder and add it to your calendar.',
    dismiss: 'Got it',
  },
  dailyOffer: {
    title: 'Would a daily reminder help?',
    predictionMessage:
      'Your prediction needs 80 of the first 90 days, so 11 missed days would be too many. Ebba can remind you at {{time}} if you have not logged yet.',
    message: 'Ebba can remind you at {{time}} on days you have not logged yet.',
    accept: 'Remind me',
    decline: 'No need',
    accepted: 'Set for {{time}}. You can change it in Profile.',
  },
  settings: {
    label: 'Notifications',
    gems: 'Gem notifications',
    gemsCaption: 'When there is a new Gem, at most once a day',
    daily: 'Daily diary reminder',
    dailyCaption: 'Only on days you have not logged yet',
    unplacedCaption: 'Starts once your coil is in place',
    dailyTime: 'Reminder time',
    details: 'Show details in notifications',
    detailsOffCaption: 'Notifications and calendar entries stay neutral',
    detailsOnCaption: 'Titles can appear on your lock screen and in your calendar',
  },
  channels: {
    reminder: 'Reminders',
    diary: 'Daily reminder',
    gem: 'Gems',
  },
  notifications: {
    reminderTitle: 'You have a reminder',
    reminderBody: 'Open Ebba to see it.',
    diaryTitle: 'A moment for today',
    diaryDetailedTitle: 'Today is not in your diary yet',
    diaryBody: 'It only takes one tap in Ebba.',
    gemTitle: 'Something new to read',
    gemBody: 'A new Gem is waiting in Ebba.',
  },
};
