export const profile = {
  notPlaced: 'Not placed yet',
  placedOn: 'Placed on {{date}}',
  fields: {
    nickname: 'Nickname',
    placementDate: 'Placement date',
    datePlaceholder: 'Choose a date',
    deviceType: 'Coil type',
    deviceTypeHint: 'You can find the dose on your patient card.',
  },
  errors: {
    nicknameRequired: 'Enter a nickname.',
    nicknameTooLong: 'Use at most {{maxLength}} characters.',
    dateRequired: 'Choose a date, or tick “Not placed yet”.',
    dateInFuture: 'Choose today or an earlier date.',
    dateTooOld: 'Choose a date within the last 5 years.',
    deviceTypeRequired: 'Choose one of these answers.',
  },
  notices: {
    dayNumber: 'Today is day {{dayNumber}}',
    baselineEnds: 'Your first 90 days end on {{date}}.',
    baselineEnded: 'Your first 90 days ended on {{date}}.',
    notPlaced:
      'You can read up and set reminders now. Your diary starts once your coil is in place.',
    otherDevice:
      'The prediction will not be available with this choice. Your diary, reminders and report work as usual.',
    entriesBeforeDate_one:
      '{{count}} entry falls before this date. It stays in your calendar and exports, but no longer counts in the table, the graph or for the prediction.',
    entriesBeforeDate_other:
      '{{count}} entries fall before this date. They stay in your calendar and exports, but no longer count in the table, the graph or for the prediction.',
    entriesWithoutDate_one: 'Your entry is kept. It counts again once you add a placement date.',
    entriesWithoutDate_other:
      'Your {{count}} entries are kept. They count again once you add a placement date.',
  },
  onboarding: {
    progress: 'Step {{stepNumber}} of {{stepCount}}',
    nickname: {
      question: 'What should Ebba call you?',
      explanation: 'Any name will do. It stays on this phone.',
    },
    placementDate: {
      question: 'When was your coil placed?',
      explanation: 'Your diary counts the days from this date.',
    },
    deviceType: {
      question: 'Which coil is yours?',
      explanation:
        'Look for the dose on your patient card or prescription. You can change this later.',
    },
    restore: 'Restore a backup',
    restoreCaption: 'Used Ebba on another phone?',
  },
  edit: {
    title: 'Edit profile',
    saved: 'Profile saved',
  },
  placement: {
    title: 'My coil is in place',
    introduction: 'Check the date and the coil type, and your diary can begin.',
    saved: 'Your diary has started',
  },
  change: {
    title: 'Change your coil details?',
    message: 'All your entries stay on this phone.',
    study:
      'This ends your part in the study, because it belongs to your current placement date and coil type. The entries that you shared only for the study are removed from the server.',
    prediction:
      'Your prediction will no longer be shown, because it was made for your current details. You can unlock a new one if your diary and coil qualify.',
    confirm: 'Save changes',
    confirmStudyEnd: 'Save and leave the study',
  },
  about: {
    title: 'About Ebba',
    feedback: 'Feedback',
    feedbackCaption: 'Tell us what works and what does not',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Ebba?',
    message:
      'Your diary stays on this phone. To open it again you need your password and a connection. Reminders pause until then.',
    confirm: 'Yes, sign out',
  },
};
