export const privacy = {
  placementDate: 'Your placement date',
  deviceType: 'Your coil type',
  shared: {
    title: 'What you have shared',
    caption: 'Your consents and what the server holds',
    waitingCaption_one: '{{count}} item is waiting to be sent',
    waitingCaption_other: '{{count}} items are waiting to be sent',
    failedCaption_one: '{{count}} item could not be sent',
    failedCaption_other: '{{count}} items could not be sent',
    introduction:
      'Diary days leave this phone only with your consent. Ebba never sends your nickname, notes, reminders or reports to its server.',
    offline: 'You are offline. This is what the server held when Ebba last checked.',
    offlineEmpty: 'Go online to see what the server holds about you.',
    consentsLabel: 'Your consents',
    download: 'Download my server records',
    downloadHint: 'One JSON file with everything the server holds about you.',
    downloaded: 'Your records are saved',
  },
  consents: {
    names: { prediction: 'Prediction', study: 'Study', feedback: 'Feedback' },
    states: {
      notGiven: 'No consent given. Nothing is shared.',
      waiting: 'Your consent has not reached the server yet.',
      granted: 'You agreed on {{date}}.',
      withdrawing: 'Your withdrawal has not reached the server yet.',
      withdrawn: 'Withdrawn on {{date}}. The data is deleted.',
    },
    coverage: {
      prediction: 'Placement date, coil type, and date and level for days 1–90.',
      study: 'Placement date, coil type, and date and level for days 90–270.',
      feedback: 'The ratings and texts that you sent.',
    },
  },
  records: {
    label: 'The server holds',
    accountCaption:
      'Since {{date}}, with your country, access code, accepted terms and sign-in times',
    entries_one: '{{count}} diary day',
    entries_other: '{{count}} diary days',
    entriesCaption: 'Date and level only',
    prediction: 'Your prediction',
    feedback_one: '{{count}} feedback message',
    feedback_other: '{{count}} feedback messages',
  },
  withdrawal: {
    prediction: {
      action: 'Withdraw prediction consent',
      title: 'Withdraw your consent?',
      message:
        'The server deletes your prediction and the data you sent for it, unless the study covers that data. Your diary and an unlocked prediction stay on this phone.',
    },
    study: {
      action: 'Withdraw study consent',
      title: 'Leave the study?',
      message:
        'Syncing stops at once. The server deletes the data you sent for the study, unless your prediction consent covers it. Your diary stays on this phone.',
    },
    feedback: {
      action: 'Withdraw feedback consent',
      title: 'Withdraw your consent?',
      message: 'The server deletes all your feedback. Feedback that is still waiting is not sent.',
    },
    confirm: 'Withdraw',
  },
  uploads: {
    label: 'Not sent yet',
    feedback: 'Your feedback',
    studyJoin: 'Joining the study',
    studySync_one: '{{count}} study day',
    studySync_other: '{{count}} study days',
    withdrawal: 'Withdrawal: {{consentName}}',
    waiting: 'Waiting since {{date}}. Ebba keeps trying.',
    signOutWarning_one: '{{count}} item has not been sent yet. It waits until you sign in again.',
    signOutWarning_other:
      '{{count}} items have not been sent yet. They wait until you sign in again.',
    paused: 'Waiting until you sign in again.',
    failed: {
      feedback: 'Not sent. The server did not accept it.',
      studyJoin: 'Not sent. The study may have closed.',
      studySync: 'Not sent. The server accepts study days for up to 14 days after day 270.',
      withdrawal: 'Not sent. The server keeps the data until it accepts this.',
    },
    discard: 'Discard',
    confirmDiscard: 'Yes, discard',
    discardTitle: 'Discard without sending?',
    discardMessages: {
      feedback: 'Your rating and text are removed from this phone.',
      studyJoin: 'You will not take part in the study. Your diary stays as it is.',
      studySync:
        'The study keeps what it already has for these days, even a day you deleted. Your diary stays as it is.',
    },
  },
  feedback: {
    title: 'Feedback',
    ratingLabel: 'How do you like Ebba?',
    rating_one: '{{count}} star',
    rating_other: '{{count}} stars',
    ratingRequired: 'Choose one to five stars.',
    textLabel: 'What would you like to tell us? (optional)',
    notMedical:
      'We cannot reply or give medical advice. Please take symptoms and side effects to your healthcare professional.',
    consent:
      'I agree that Ebba sends my rating and text to its server and stores them with my account to improve the app. I can withdraw this in Profile.',
    consentRequired: 'Tick the box to send your feedback.',
    send: 'Send feedback',
    outcomes: {
      sent: { title: 'Thank you', message: 'Your feedback has been sent.' },
      waiting: {
        title: 'Thank you',
        message: 'Your feedback is saved. Ebba sends it as soon as it can reach its server.',
      },
      failed: {
        title: 'Your feedback was not sent',
        message: 'The server did not accept it. It is still saved on this phone.',
      },
    },
    review: 'Try again or discard',
  },
  deletion: {
    action: 'Delete my data',
    title: 'Delete all your data?',
    message: 'You will also be signed out.',
    acknowledgement: 'I understand that this cannot be undone.',
    phoneTitle: 'From this phone: at once',
    phoneCaption: 'Diary, notes, prediction, reminders, reports and settings',
    serverTitle: 'From the server: within 30 days',
    serverCaption: 'Your account and everything you have shared',
    keptFiles: 'Files that you saved or sent outside Ebba are not deleted.',
    offline: 'You are offline. Ebba tells the server the next time you open it with a connection.',
    signInRequired:
      'Sign in first to delete your account as well. Otherwise only this phone is cleared.',
    exportFirst: 'Export my diary first',
    confirm: 'Delete everything',
    confirmPhoneOnly: 'Delete from this phone only',
    wipeFailed: {
      title: 'Deletion is not finished',
      message: 'Ebba could not finish deleting on this phone. It tries again at the next start.',
    },
    waiting: {
      title: 'Your deletion request is waiting',
      message:
        'Your data is gone from this phone, but the server has not confirmed yet. Keep Ebba installed and open it when you are online.',
    },
    confirmed: {
      title: 'Your account is closed',
      message: 'Your data is gone from this phone. The server removes its records within 30 days.',
    },
    refused: {
      title: 'Your account has not been deleted',
      message:
        'Your data is gone from this phone, but the server has not accepted the request. Sign in and choose “Delete my data” again.',
    },
  },
};
