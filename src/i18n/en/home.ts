export const home = {
  greeting: 'Hello, {{nickname}}',
  dayOfBaseline: 'Day {{dayNumber}} of 90',
  loggedDays_one: '{{count}} day logged',
  loggedDays_other: '{{count}} days logged',
  quickLog: { title: 'How is today?', addNote: 'Add a note', editNote: 'Edit note' },
  missedDays_one: '{{count}} day not recorded',
  missedDays_other: '{{count}} days not recorded',
  preparation: {
    title: 'Before your placement',
    message:
      'Your diary starts on the day your coil is placed. Until then, here is how to get ready.',
    tipsTitle: 'How to prepare',
    contraception: {
      title: 'Keep using your contraception',
      caption: 'Carry on with your current method until the appointment.',
    },
    painRelief: {
      title: 'Ask about pain relief',
      caption: 'Placement feels different for everyone. Talk it through first.',
    },
    meal: {
      title: 'Eat and drink beforehand',
      caption: 'Some people feel dizzy for a short while afterwards.',
    },
    addAppointment: 'Add your appointment',
    addAppointmentCaption: 'Ebba will remind you',
  },
};
