export const legal = {
  version: 'Version {{version}}',
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Who Ebba is for',
        body: 'Ebba is for people who have been prescribed a hormonal coil. It offers a bleeding diary, information, reminders, a report and, for some coils, a prediction. It is free of charge and for your personal use.',
      },
      {
        heading: 'Your code and account',
        body: 'You need an access code from your healthcare professional. Do not pass it on. Keep your password to yourself, and use an email address that you can open, so that you can reset the password.',
      },
      {
        heading: 'Your diary is yours',
        body: 'Your diary is stored on this phone. Your account is not a backup, and your phone’s cloud backup leaves the diary out. If you lose the phone or uninstall Ebba, only a backup that you exported from Profile brings it back.',
      },
      {
        heading: 'Sharing is your choice',
        body: 'The prediction, the study and feedback are optional, and Ebba asks before it sends anything for them. Everything else works without them. You decide who receives a report or an export.',
      },
      {
        heading: 'What Ebba cannot promise',
        body: 'Ebba gives no medical advice, and a prediction can be wrong. Features that need the server may be unavailable at times. Your phone’s settings can delay or block a reminder, so keep a note of important appointments elsewhere too.',
      },
      {
        heading: 'Leaving',
        body: 'You can stop using Ebba at any time. “Delete my data” in Profile closes your account. These terms do not limit the rights that the law gives you.',
      },
    ],
  },
  privacyNotice: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'What stays on your phone',
        body: 'Your diary stays on this phone unless you agree to send part of it. Your nickname, notes, reminders, reports and Gem settings are never sent to Ebba’s server, and neither is a declined study invitation. Ebba has no advertising or analytics.',
      },
      {
        heading: 'When you sign up',
        body: 'The server receives your email address, password, country, access code and the version of the terms that you accepted. It uses them to run your account, stores the password only in a form that cannot be read back, and records when your sign-ins start and are renewed.',
      },
      {
        heading: 'If you unlock the prediction',
        body: 'With your consent, the server receives your placement date, your coil type, and the date and level of each entry from day 1 to day 90. It works out your prediction and stores it.',
      },
      {
        heading: 'If you join the study',
        body: 'With your consent, the server receives your placement date, your coil type, and the date and level of each entry from day 90 to day 270. They are used to check how well predictions match real life.',
      },
      {
        heading: 'If you send feedback',
        body: 'With your consent, the server receives your rating and your text, and stores them with your account.',
      },
      {
        heading: 'Connections and notifications',
        body: 'Everything is encrypted on its way to the server. As with any website, the server, and the site that holds a video you play, can see your internet address. Notifications say nothing about your health unless you turn on their details.',
      },
      {
        heading: 'Changing your mind',
        body: 'In Profile you can see what the server holds, export your data and withdraw a consent. The server records each consent and withdrawal. When you withdraw, it deletes the entries, prediction, placement date and coil type that no other consent covers.',
      },
      {
        heading: 'Deleting your data',
        body: '“Delete my data” in Profile clears your data from this phone at once. When the request reaches the server, your account is closed, and your records are removed within 30 days. Only a note of the request remains, with its dates and a random account number. Files that you saved or shared stay where you put them.',
      },
      {
        heading: 'If you have a concern',
        body: 'You have the right to complain to the data protection authority of your country.',
      },
    ],
  },
  medicalNotice: {
    title: 'Not medical advice',
    sections: [
      {
        heading: 'Information, not a diagnosis',
        body: 'Ebba gives general information and shows what you have logged. It does not diagnose or treat anything, and it does not replace your healthcare professional, your check-ups or the leaflet of your coil.',
      },
      {
        heading: 'The prediction is an estimate',
        body: 'It is based on your first 90 days and on published figures from studies. Your own bleeding may be different. It cannot tell whether your coil is in place, whether it protects you, or whether you are pregnant.',
      },
      {
        heading: 'Nobody monitors your diary',
        body: 'No healthcare professional is alerted by what you log or by your feedback. Never put off getting help because of something that Ebba shows.',
      },
      {
        heading: 'If something feels wrong',
        body: 'Contact your healthcare professional. “When to get medical help” lists the warning signs. In an emergency, dial 112.',
      },
    ],
  },
};
