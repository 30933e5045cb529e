export const study = {
  sectionLabel: 'Study',
  switchLabel: 'Take part in the study',
  reviewUploads: 'See what was not sent',
  states: {
    joined: 'Joined. Your days are up to date. Ends on {{endDate}}.',
    waiting: 'Joined. Changes are waiting to be sent.',
    failed: 'Something could not be sent.',
    completed: 'Completed. Thank you for taking part.',
    otherPlacement: 'Paused. You joined with another placement date or coil type.',
    withdrawing: 'Syncing has stopped. Your withdrawal is waiting to be sent.',
    withdrawn: 'You have left the study.',
    available: 'Share days 90–270 to help check the prediction.',
    unknown: 'Ebba needs its server to see whether the study is open.',
    closed: 'The study is not open in your country.',
    unsupportedDevice: 'The study covers three coil products only.',
    tooEarly: 'You can join from day 90.',
    tooLate: 'Joining was possible up to day 270.',
    tooFewEntries: 'Joining needs at least 80 logged days within days 1–90.',
  },
  consent: {
    title: 'Join the study?',
    introduction:
      'The study checks how well Ebba’s prediction matches real life. It is voluntary, and Ebba works the same either way. If you join, Ebba sends this, encrypted, and stores it with your account:',
    entries: 'Date and level for days 90–270',
    entriesCaption: 'As you log, edit or delete them, up to {{endDate}}',
    recipients:
      'The study team gets your levels by day number, your coil type, your country and any prediction you unlocked, under a pseudonym.',
    notSent:
      'Your nickname, notes and reminders stay on this phone. You can leave in Profile at any time, and the server then deletes your study data.',
    agreement: 'I agree that this health data is used for the study.',
    agreementRequired: 'Tick the box if you want to join.',
    join: 'Join',
    decline: 'Decline',
    joined: 'You have joined the study',
  },
};
