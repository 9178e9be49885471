export const history = {
  title: 'History',
  usualGap_one: 'usually every day',
  usualGap_other: 'usually every {{count, number}} days',
  daysAgo_zero: 'Today',
  daysAgo_one: 'Yesterday',
  daysAgo_other: '{{count, number}} days ago',
  loggedBy: 'Logged by {{authors}}',
  you: 'you',
  monthLabel: '{{month}}: {{visits}}',
  swipeHint: 'Swipe a visit to the left to delete it.',
  deleteLabel: 'Delete the visit on {{date}}',
  empty: {
    title: 'No visits yet',
    message: '{{name}} stays the brightest green until your first visit.',
  },
} as const;
