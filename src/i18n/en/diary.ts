export const diary = {
  report: 'Report',
  views: { calendar: 'Calendar', table: 'Table', graph: 'Graph' },
  empty: 'No entries yet – log today from Home.',
  openHome: 'Go to Home',
  notPlaced: {
    title: 'Your diary starts with your placement',
    message: 'Once your coil is in place, you can log each day with one tap.',
  },
  forecast: 'Prediction',
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chooseMonth: 'Go to month',
    dayStates: {
      none: 'none',
      spotting: 'spotting',
      bleeding: 'bleeding',
      notRecorded: 'not recorded',
    },
  },
  table: {
    inProgress: 'In progress',
    showEarlier: 'Show earlier days',
    counts:
      '{{bleeding}}\u00A0bleeding, {{spotting}}\u00A0spotting, {{notRecorded}}\u00A0not\u00A0recorded',
  },
  graph: {
    title: 'Days with bleeding or spotting',
    axis: 'Each bar covers 30 days, counted from placement',
    scrollHint: 'Swipe sideways for earlier days.',
    tableHint: 'The table lists every number.',
  },
  entry: {
    level: 'Bleeding level',
    levelRequired: 'Choose none, spotting or bleeding.',
    note: 'Note (optional)',
    noteHint: 'Notes stay on this phone.',
    saved: 'Entry saved',
    delete: 'Delete entry',
    deleteTitle: 'Delete this entry?',
    deleteMessage: '{{date}} will count as not recorded, and its note will be removed.',
    deleted: 'Entry deleted',
    beforePlacement: 'This entry is from before your placement date. It is kept, but not counted.',
    afterToday: 'This entry was made in another time zone. You can edit it again on this date.',
  },
  backfill: {
    title: 'Fill in missed days',
    introduction: 'Leave a day empty if you do not remember.',
    sameForAll: 'Same for all {{count}} days',
    completeTitle: 'No days are missing',
    completeMessage: 'Your diary is up to date.',
  },
};
